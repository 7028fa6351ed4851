import { computeHash } from '../src/infra/crypto';
import type { Environment } from '../src/config';

/** The settings that the fakes need and that have no production default. */
export function createLocalEnvironment(signingSecret: string): Environment {
  return {
    SIGNING_SECRET: signingSecret,
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'login@example.com',
    LOG_LEVEL: 'error',
    MONETIZATION_COUNTRIES: 'US,CA,GB,DE,FR,ES,IT,NL,AU,JP,BR,IN',
    PAYMENT_CHECKOUT_URL: 'http://127.0.0.1/checkout',
    PAYMENT_WEBHOOK_SECRET: `whsec_${Buffer.from(computeHash(signingSecret), 'base64url').toString('base64')}`,
  };
}
