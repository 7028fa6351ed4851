import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { createHttp2Client } from './http2-client';
import { cacheBearerToken, isTemporaryStatus } from './provider-requests';
import type { PushSender } from './push-sender';

interface ApnsOptions {
  url: string;
  privateKey: KeyObject;
  keyId: string;
  teamId: string;
  bundleId: string;
}

export function createApnsSender({ url, privateKey, keyId, teamId, bundleId }: ApnsOptions): PushSender {
  const client = createHttp2Client(url);
  const getProviderToken = cacheBearerToken(() =>
    new SignJWT().setProtectedHeader({ alg: 'ES256', kid: keyId }).setIssuer(teamId).setIssuedAt().sign(privateKey),
  );

  return {
    sendPush: async ({ token, title, body, targetPath, collapseId, ttlSec }) => {
      const { status, text } = await client.sendRequest(
        {
          ':method': 'POST',
          ':path': `/3/device/${token}`,
          authorization: `bearer ${await getProviderToken()}`,
          'apns-topic': bundleId,
          'apns-push-type': 'alert',
          'apns-collapse-id': collapseId,
          'apns-expiration': Math.floor(Date.now() / 1000) + ttlSec,
        },
        // On iOS, expo-notifications reads a push's data from the top-level key `body`.
        JSON.stringify({ aps: { alert: { title, body }, sound: 'default' }, body: { targetPath } }),
      );
      if (status === 200) return { status: 'sent' };
      if (status === 410) return { status: 'unregistered' };

      const reason = `APNs responded with status=${status} ${text}`;
      // IdleTimeout has status 400, but concerns the connection and not the request.
      if (isTemporaryStatus(status) || text.includes('IdleTimeout')) throw new Error(reason);
      return { status: 'rejected', reason };
    },
    close: () => Promise.resolve(client.close()),
  };
}
