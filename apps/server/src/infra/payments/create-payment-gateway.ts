import type { Config } from '../../config';
import { StartupError } from '../startup-error';
import { createHostedCheckout } from './hosted-checkout';
import type { PaymentGateway } from './payment-gateway';

export function createPaymentGateway(config: Config): PaymentGateway | null {
  const { PAYMENT_CHECKOUT_URL: checkoutUrl, PAYMENT_WEBHOOK_SECRET: secret } = config;
  if (!checkoutUrl) return null;
  if (!secret) throw new StartupError('PAYMENT_CHECKOUT_URL requires PAYMENT_WEBHOOK_SECRET. See .env.example.');
  return createHostedCheckout({ checkoutUrl, secret });
}
