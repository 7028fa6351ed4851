import type { KeyObject } from 'node:crypto';
import { ANDROID_CHANNEL_ID } from '@short-video/contract/notifications';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { cacheBearerToken, isTemporaryStatus, PROVIDER_TIMEOUT_MS } from './provider-requests';
import type { Push, PushSender } from './push-sender';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const tokenResponseSchema = z.object({ access_token: z.string() });
const errorResponseSchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

export interface FcmCredentials {
  projectId: string;
  clientEmail: string;
  privateKey: KeyObject;
  tokenUrl: string;
}

async function fetchAccessToken({ clientEmail, privateKey, tokenUrl }: FcmCredentials): Promise<string> {
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(clientEmail)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(privateKey);
  const response = await fetch(tokenUrl, {
    method: 'POST',
    redirect: 'error',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`tokenUrl=${tokenUrl} responded with status=${response.status} ${await response.text()}`);
  }
  return tokenResponseSchema.parse(await response.json()).access_token;
}

function createMessage({ token, title, body, targetPath, collapseId, ttlSec }: Push): object {
  return {
    token,
    notification: { title, body },
    data: { targetPath },
    android: { priority: 'HIGH', ttl: `${ttlSec}s`, notification: { tag: collapseId, channel_id: ANDROID_CHANNEL_ID } },
  };
}

/** A wrong `projectId` also gives 404, so the status alone does not show that the token is invalid. */
function isUnregistered(response: Response, text: string): boolean {
  if (!response.headers.get('Content-Type')?.startsWith('application/json')) return false;
  const details = errorResponseSchema.safeParse(JSON.parse(text)).data?.error.details ?? [];
  return details.some(({ errorCode }) => errorCode === 'UNREGISTERED');
}

/** Firebase Cloud Messaging, HTTP v1. */
export function createFcmSender(url: string, credentials: FcmCredentials): PushSender {
  const getAccessToken = cacheBearerToken(() => fetchAccessToken(credentials));
  return {
    sendPush: async (push) => {
      const response = await fetch(`${url}/v1/projects/${credentials.projectId}/messages:send`, {
        method: 'POST',
        redirect: 'error',
        headers: { Authorization: `Bearer ${await getAccessToken()}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ message: createMessage(push) }),
        signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
      });
      const text = await response.text();
      if (response.ok) return { status: 'sent' };
      if (isUnregistered(response, text)) return { status: 'unregistered' };

      const reason = `FCM responded with status=${response.status} ${text}`;
      if (isTemporaryStatus(response.status)) throw new Error(reason);
      return { status: 'rejected', reason };
    },
    close: () => Promise.resolve(),
  };
}
