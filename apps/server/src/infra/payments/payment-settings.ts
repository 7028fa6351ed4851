import { z } from 'zod';
import { httpUrlSchema, listSchema } from '../setting-schemas';

const DEFAULT_COIN_PACKS = '100:129,500:599,1000:1149,2500:2799,5000:5499,10000:10499';

const countryCodeSchema = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'must be a two-letter country code');

const coinPackSchema = z
  .string()
  .regex(/^[1-9]\d{0,8}:[1-9]\d{0,11}$/, 'must be COINS:AMOUNT, with AMOUNT in minor currency units')
  .transform((pack) => {
    const [packCoins, amount] = pack.split(':');
    return { packCoins: Number(packCoins), amount: Number(amount) };
  });

const webhookSecretSchema = z
  .string()
  .regex(
    /^(whsec_)?([A-Za-z\d+/]{4}){8,}([A-Za-z\d+/]{2}==|[A-Za-z\d+/]{3}=)?$/,
    'must be whsec_ followed by at least 24 bytes in base64',
  );

export const paymentSettings = {
  MONETIZATION_COUNTRIES: listSchema.pipe(z.array(countryCodeSchema)).default([]),
  PAYMENT_CHECKOUT_URL: httpUrlSchema.optional(),
  PAYMENT_WEBHOOK_SECRET: webhookSecretSchema.optional(),
  PAYMENT_CURRENCY: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'must be a three-letter currency code')
    .default('USD'),
  COIN_PACKS: listSchema.pipe(z.array(coinPackSchema)).prefault(DEFAULT_COIN_PACKS),
  PAYOUT_AMOUNT_PER_1000_COINS: z.coerce.number().int().positive().default(1000),
  PAYOUT_MIN_COINS: z.coerce.number().int().positive().default(1000),
};
