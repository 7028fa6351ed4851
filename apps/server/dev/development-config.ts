import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { type Config, parseConfig } from '../src/config';
import { createRandomToken } from '../src/infra/crypto';
import { getDevelopmentDatabaseUrl } from './databases';
import { createLocalEnvironment } from './local-environment';

const DATA_DIRECTORY = fileURLToPath(new URL('../../../.data', import.meta.url));
const ENV_PATH = fileURLToPath(new URL('../../../.env', import.meta.url));

/** Random and created once, because phones on the network can reach the development server. */
function loadSigningSecret(): string {
  const secretPath = path.join(DATA_DIRECTORY, 'signing-secret');
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  if (!existsSync(secretPath)) writeFileSync(secretPath, createRandomToken(), { mode: 0o600 });
  return readFileSync(secretPath, 'utf8');
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? '127.0.0.1';
}

export function loadDevelopmentConfig(): Config {
  if (existsSync(ENV_PATH)) process.loadEnvFile(ENV_PATH);
  const settings = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  return parseConfig({
    ...createLocalEnvironment(loadSigningSecret()),
    DATABASE_URL: getDevelopmentDatabaseUrl(),
    HOST: '0.0.0.0',
    PUBLIC_URL: `http://${getLanAddress()}:${settings.PORT ?? 3000}`,
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, 'media'),
    ...settings,
  });
}
