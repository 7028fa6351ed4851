import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Config } from '../../config';
import { StartupError } from '../startup-error';
import { createApnsSender } from './apns-sender';
import { createFcmSender, type FcmCredentials } from './fcm-sender';
import type { PushSender } from './push-sender';

const APNS_URLS = { production: 'https://api.push.apple.com', sandbox: 'https://api.sandbox.push.apple.com' };
const FCM_URL = 'https://fcm.googleapis.com';

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

function parseServiceAccount(text: string): FcmCredentials {
  const account = serviceAccountSchema.parse(JSON.parse(text));
  return {
    projectId: account.project_id,
    clientEmail: account.client_email,
    privateKey: createPrivateKey(account.private_key),
    tokenUrl: account.token_uri,
  };
}

function readKeyFile<Key>(settingName: string, filePath: string, parseKey: (text: string) => Key): Key {
  try {
    return parseKey(readFileSync(filePath, 'utf8'));
  } catch {
    // The cause is left out, because a JSON syntax error quotes the file.
    throw new StartupError(`${settingName}=${filePath} is not a readable key file. See .env.example.`);
  }
}

function configureApns(config: Config): PushSender | null {
  const { APNS_KEY_FILE: keyFile, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId, APNS_BUNDLE_ID: bundleId } = config;
  if (!keyFile && !keyId && !teamId && !bundleId) return null;
  if (!keyFile || !keyId || !teamId || !bundleId) {
    throw new StartupError('Set APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID together.');
  }
  const privateKey = readKeyFile('APNS_KEY_FILE', keyFile, createPrivateKey);
  return createApnsSender({ url: APNS_URLS[config.APNS_ENVIRONMENT], privateKey, keyId, teamId, bundleId });
}

function configureFcm({ FCM_SERVICE_ACCOUNT_FILE: accountFile }: Config): PushSender | null {
  if (!accountFile) return null;
  return createFcmSender(FCM_URL, readKeyFile('FCM_SERVICE_ACCOUNT_FILE', accountFile, parseServiceAccount));
}

/** Returns null when neither provider is configured. */
export function createPushSender(config: Config): PushSender | null {
  const senders = { ios: configureApns(config), android: configureFcm(config) };
  if (!senders.ios && !senders.android) return null;
  return {
    sendPush: async (push) => {
      const sender = senders[push.platform];
      if (!sender) return { status: 'rejected', reason: `no provider is configured for platform=${push.platform}` };
      return sender.sendPush(push);
    },
    close: async () => {
      await senders.ios?.close();
      await senders.android?.close();
    },
  };
}
