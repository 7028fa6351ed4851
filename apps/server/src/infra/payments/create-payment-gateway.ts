import type { Config } from '../../config';
import type { PaymentGateway } from './payment-gateway';

export function createPaymentGateway(_config: Config): PaymentGateway | null {
  return null;
}
