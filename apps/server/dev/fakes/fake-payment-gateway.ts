import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@short-video/client/api-client';
import { formatAmount } from '@short-video/contract/currency';
import { ApiError } from '@short-video/contract/errors';
import { type PaymentCallback, walletRoutes } from '@short-video/contract/wallet';
import type { FastifyRequest } from 'fastify';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import type { Config } from '../../src/config';
import { areSecretsEqual } from '../../src/infra/crypto';
import { html, sendHtmlPage } from '../../src/infra/http/html-page';
import { createHostedCheckout, signCheckoutQuery } from '../../src/infra/payments/hosted-checkout';
import type { PaymentGateway } from '../../src/infra/payments/payment-gateway';
import type { ServerModule } from '../../src/server-module';

const CHECKOUT_PATH = '/fake-checkout';
const OUTCOME_TITLES = { paid: 'Payment complete', failed: 'Payment failed', timeout: 'Payment timed out' };
const BUTTON_STYLE = html`<style>
  button.button {
    width: 100%;
    margin-top: 0.75rem;
    border: 0;
    font-size: 1rem;
  }
  button.button + button.button {
    background: #29272f;
    color: #fff;
  }
</style>`;

const outcomeParamsSchema = z.object({ outcome: z.enum(['paid', 'failed', 'timeout']) });
const orderSchema = z.object({
  purchaseId: z.string(),
  packCoins: z.coerce.number(),
  amount: z.coerce.number(),
  currency: z.string(),
  returnUrl: z.string(),
});

function getSecret(config: Config): string {
  if (!config.PAYMENT_WEBHOOK_SECRET) throw new Error('the fake checkout requires PAYMENT_WEBHOOK_SECRET');
  return config.PAYMENT_WEBHOOK_SECRET;
}

/** The request that a checkout sends to the callback route. */
export function createCallbackRequest(config: Config, callback: PaymentCallback, signedAt = new Date()) {
  const body = JSON.stringify(callback);
  const messageId = randomUUID();
  const headers = {
    'content-type': 'application/json',
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
    'webhook-signature': new Webhook(getSecret(config)).sign(messageId, signedAt, body),
  };
  return { method: 'POST' as const, headers, body };
}

function verifyOrder(config: Config, request: FastifyRequest) {
  const { search, searchParams } = new URL(request.url, config.PUBLIC_URL);
  const signature = searchParams.get('signature') ?? '';
  searchParams.delete('signature');
  if (!areSecretsEqual(signature, signCheckoutQuery(getSecret(config), searchParams))) {
    throw new ApiError('signature_invalid', 'signature does not match the query');
  }
  return { ...orderSchema.parse(request.query), signedQuery: search };
}

/** Stands in for the operator's checkout. It takes no money, and the buyer chooses the outcome. */
export const fakeCheckoutModule: ServerModule = {
  registerRawRoutes: (app, { config }) => {
    app.get(CHECKOUT_PATH, (request, reply) => {
      const { packCoins, amount, currency, signedQuery } = verifyOrder(config, request);
      const createButton = (outcome: keyof typeof OUTCOME_TITLES, label: string) =>
        html`<button class="button" formaction="${CHECKOUT_PATH}/${outcome}${signedQuery}">${label}</button>`;
      const body = html`<h1>${packCoins} coins</h1>
        <p>This is the development checkout. No money changes hands.</p>
        <form method="post" enctype="text/plain">
          ${createButton('paid', `Pay ${formatAmount(amount, currency)}`)} ${createButton('failed', 'Fail the payment')}
          ${createButton('timeout', 'Time out')}
        </form>`;
      return sendHtmlPage(reply, { title: 'Checkout', head: BUTTON_STYLE, body });
    });

    app.post(`${CHECKOUT_PATH}/:outcome`, async (request, reply) => {
      const { purchaseId, returnUrl } = verifyOrder(config, request);
      const { outcome } = outcomeParamsSchema.parse(request.params);
      if (outcome !== 'timeout') {
        const callback = { purchaseId, status: outcome, providerRef: `fake_${purchaseId}` };
        const url = walletRoutes.receivePaymentCallback.path;
        const { statusCode } = await app.inject({ url, ...createCallbackRequest(config, callback) });
        if (statusCode !== 204) throw new Error(`the callback for purchaseId=${purchaseId} got status=${statusCode}`);
      }
      const title = OUTCOME_TITLES[outcome];
      const body = html`<h1>${title}</h1>
        <a class="button" href="${returnUrl}">Return to the app</a>`;
      return sendHtmlPage(reply, { title, body });
    });
  },
};

/** The production adapter, pointed at the pages of `fakeCheckoutModule`. */
export function createFakePaymentGateway(config: Config): PaymentGateway {
  return createHostedCheckout({ checkoutUrl: config.PUBLIC_URL + CHECKOUT_PATH, secret: getSecret(config) });
}

/** Presses a button of the fake checkout page. */
export async function completeCheckout(checkoutUrl: string, outcome: keyof typeof OUTCOME_TITLES): Promise<void> {
  const response = await fetch(checkoutUrl.replace('?', `/${outcome}?`), { method: 'POST' });
  const text = await response.text();
  if (!response.ok) throw new Error(`the fake checkout responded with status=${response.status}: ${text}`);
}

/** Buys a coin pack through the fake checkout, and returns the purchaseId. */
export async function payForCoinPack(api: ApiClient, packCoins: number): Promise<string> {
  const { id, checkoutUrl } = await api.createCoinPurchase({ id: randomUUID(), packCoins });
  await completeCheckout(checkoutUrl, 'paid');
  return id;
}
