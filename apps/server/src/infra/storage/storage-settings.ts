import path from 'node:path';
import { z } from 'zod';
import { httpUrlSchema } from '../setting-schemas';

/** A setting that defaults to the empty string is required whenever its storage is selected. */
export const storageSettings = {
  MEDIA_DIRECTORY: z
    .string()
    .transform((directory) => path.resolve(directory))
    .default(''),
  MEDIA_REDIRECT_PATH: z
    .string()
    .regex(/^(\/[\w-]+)+$/, 'expected a path such as /internal-media')
    .optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().default(''),
  S3_SECRET_ACCESS_KEY: z.string().default(''),
};

const REQUIRED_S3_SETTINGS = ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

/** Any S3 setting selects S3, so that an incomplete set never falls back to the disk. */
export function listRequiredStorageSettings(settings: Record<string, unknown>): string[] {
  const usesS3 = [...REQUIRED_S3_SETTINGS, 'S3_ENDPOINT'].some((name) => settings[name]);
  return usesS3 ? REQUIRED_S3_SETTINGS : ['MEDIA_DIRECTORY'];
}
