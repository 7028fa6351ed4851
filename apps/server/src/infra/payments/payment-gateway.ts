import type { IncomingHttpHeaders } from 'node:http';

export interface Order {
  purchaseId: string;
  packCoins: number;
  /** In minor units of `currency`. */
  amount: number;
  currency: string;
  callbackUrl: string;
  /** Opens the app's Wallet. */
  returnUrl: string;
}

export interface PaymentGateway {
  /** Returns the page on which the buyer pays. A repeated call for one order must not create a second charge. */
  createCheckoutUrl: (order: Order) => Promise<string>;
  /** Returns the parsed body. Throws `signature_invalid` unless the checkout has signed `rawBody` recently. */
  verifyCallback: (rawBody: Buffer, headers: IncomingHttpHeaders) => unknown;
}
