import { createHmac } from 'node:crypto';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { createPaymentGateway } from './create-payment-gateway';
import { paymentSettings } from './payment-settings';

const KEY = Buffer.alloc(32, 1);
const settings = {
  PAYMENT_CHECKOUT_URL: 'https://pay.example.com/start?shop=1',
  PAYMENT_WEBHOOK_SECRET: `whsec_${KEY.toString('base64')}`,
};

it('creates no gateway without PAYMENT_CHECKOUT_URL', () => {
  expect(createPaymentGateway({})).toBeNull();
});

it('refuses PAYMENT_CHECKOUT_URL without a secret', () => {
  expect(() => createPaymentGateway({ ...settings, PAYMENT_WEBHOOK_SECRET: undefined })).toThrow(
    'PAYMENT_WEBHOOK_SECRET',
  );
});

it.each([
  { PAYMENT_WEBHOOK_SECRET: 'whsec_c2hvcnQ=' },
  { COIN_PACKS: '100:1.29' },
  { MONETIZATION_COUNTRIES: 'US,Germany' },
])('refuses the setting %o', (setting) => {
  expect(z.object(paymentSettings).safeParse(setting).success).toBe(false);
});

it('signs the text of the query that precedes the signature', async () => {
  const order = {
    purchaseId: 'id',
    packCoins: 100,
    amount: 129,
    currency: 'USD',
    callbackUrl: 'a b',
    returnUrl: 'c:/',
  };

  const checkoutUrl = await createPaymentGateway(settings).createCheckoutUrl(order);

  const [query, signature] = checkoutUrl.split('?')[1].split('&signature=');
  expect(signature).toBe(createHmac('sha256', settings.PAYMENT_WEBHOOK_SECRET).update(query).digest('hex'));
});

it('accepts a callback that is signed without the Standard Webhooks library', () => {
  const body = '{ "status":  "paid" }\n';
  const timestamp = String(Math.floor(Date.now() / 1000));
  const signature = createHmac('sha256', KEY).update(`msg_1.${timestamp}.${body}`).digest('base64');
  const headers = { 'webhook-id': 'msg_1', 'webhook-timestamp': timestamp, 'webhook-signature': `v1,${signature}` };

  expect(createPaymentGateway(settings).verifyCallback(Buffer.from(body), headers)).toEqual({ status: 'paid' });
});
