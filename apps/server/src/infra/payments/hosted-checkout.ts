import { createHmac } from 'node:crypto';
import { ApiError } from '@short-video/contract/errors';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import type { PaymentGateway } from './payment-gateway';

/**
 * The buyer sees this signature. Its key is the text of `secret`, while a callback's key is the decoded bytes,
 * so it is never valid for a callback.
 */
export function signCheckoutQuery(secret: string, query: URLSearchParams): string {
  return createHmac('sha256', secret).update(query.toString()).digest('hex');
}

/** Implements the protocol of docs/payments.md. */
export function createHostedCheckout({ checkoutUrl, secret }: { checkoutUrl: string; secret: string }): PaymentGateway {
  const webhook = new Webhook(secret);
  return {
    createCheckoutUrl: (order) => {
      const url = new URL(checkoutUrl);
      for (const [name, value] of Object.entries(order)) url.searchParams.set(name, String(value));
      url.searchParams.append('signature', signCheckoutQuery(secret, url.searchParams));
      return Promise.resolve(url.href);
    },
    verifyCallback: (rawBody, headers) => {
      try {
        // Node reports only `set-cookie` as an array.
        return webhook.verify(rawBody, headers as Record<string, string>);
      } catch (error) {
        if (error instanceof WebhookVerificationError) throw new ApiError('signature_invalid', error.message);
        if (error instanceof SyntaxError) throw new ApiError('validation_failed', 'body is not JSON');
        throw error;
      }
    },
  };
}
