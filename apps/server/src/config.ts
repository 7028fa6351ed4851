import { z } from 'zod';
import { paymentSettings } from './infra/payments/payment-settings';
import { pushSettings } from './infra/push/push-settings';
import { httpUrlSchema, listSchema } from './infra/setting-schemas';
import { sfuSettings } from './infra/sfu/sfu-settings';
import { StartupError } from './infra/startup-error';
import { listRequiredStorageSettings, storageSettings } from './infra/storage/storage-settings';
import { appLinkSettings } from './modules/sharing/app-link-settings';

const MIN_SECRET_LENGTH = 32;
const PROCESS_ROLES = ['api', 'worker', 'renderer', 'scheduler'] as const;

const portSchema = z.coerce.number().int().min(1).max(65535);
const processRolesSchema = z
  .array(z.enum(PROCESS_ROLES))
  .min(1)
  .refine((roles) => roles.includes('worker') || !roles.includes('scheduler'), 'scheduler requires worker');

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  SIGNING_SECRET: z.string().min(MIN_SECRET_LENGTH),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  TERMS_URL: httpUrlSchema.optional(),
  TRUST_PROXY: listSchema.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  PROCESS_ROLES: listSchema.pipe(processRolesSchema).default([...PROCESS_ROLES]),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  ...storageSettings,
  ...appLinkSettings,
  ...paymentSettings,
  ...pushSettings,
  ...sfuSettings,
});

export const SETTING_NAMES = Object.keys(configSchema.shape);

export type Config = z.output<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws one StartupError that lists every missing or malformed setting. An empty value counts as unset. */
export function parseConfig(environment: Environment): Config {
  // Node keeps the byte order mark of a .env file in its first name, and trim() removes it.
  const settings = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name.trim(), value?.trim() || undefined]),
  );
  const { data: config, error } = configSchema.safeParse(settings, {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  const missingStorageSettings = listRequiredStorageSettings(settings).filter((name) => !settings[name]);
  if (config && missingStorageSettings.length === 0) return config;

  throw new StartupError(
    [
      'Invalid configuration. See .env.example.',
      ...(error?.issues ?? []).map((issue) => `  ${issue.path.join('.')}: ${issue.message}`),
      ...missingStorageSettings.map((name) => `  ${name}: is not set`),
    ].join('\n'),
  );
}
