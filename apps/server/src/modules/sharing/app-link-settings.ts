import { z } from 'zod';
import { listSchema } from '../../infra/setting-schemas';

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'is not a SHA-256 fingerprint of 32 colon-separated bytes');

export const appLinkSettings = {
  /** The iOS bundle identifier and the Android package name. */
  APP_ID: z
    .string()
    .regex(/^[\w-]+(\.[\w-]+)+$/, 'is not a reverse domain name')
    .default('org.example.shortvideo'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'is not 10 upper-case letters and digits')
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.pipe(z.array(fingerprintSchema)).optional(),
};
