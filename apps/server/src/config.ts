import path from 'node:path';
import { z } from 'zod';
import { paymentSettings } from './infra/payments/payment-settings';
import { pushSettings } from './infra/push/push-settings';
import { httpUrlSchema, listSchema } from './infra/setting-schemas';
import { sfuSettings } from './infra/sfu/sfu-settings';
import { StartupError } from './infra/startup-error';
import { appLinkSettings } from './modules/sharing/app-link-settings';

const MIN_SECRET_LENGTH = 32;
const PROCESS_ROLES = ['api', 'worker', 'renderer', 'scheduler'] as const;

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(1).max(65535).default(3000),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  SIGNING_SECRET: z.string().min(MIN_SECRET_LENGTH),
  MEDIA_DIRECTORY: z.string().transform((directory) => path.resolve(directory)),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  TERMS_URL: httpUrlSchema.optional(),
  TRUST_PROXY: listSchema.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  PROCESS_ROLES: listSchema.pipe(z.array(z.enum(PROCESS_ROLES))).default([...PROCESS_ROLES]),
  ...appLinkSettings,
  ...paymentSettings,
  ...pushSettings,
  ...sfuSettings,
});

export type Config = z.output<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws one StartupError that lists every missing or malformed setting. An empty value counts as unset. */
export function parseConfig(environment: Environment): Config {
  const settings = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = configSchema.safeParse(Object.fromEntries(settings), {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(['Invalid configuration. See .env.example.', ...lines].join('\n'));
}
