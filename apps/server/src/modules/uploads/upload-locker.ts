import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Lock, Locker } from '@tus/server';
import type { QueryContext } from '../../infra/database/database';
import {
  claimUploadLock,
  deleteUploadLock,
  renewUploadLock,
  requestUploadLockRelease,
} from './upload-locks.repository';

const RETRY_INTERVAL_MS = 200;
const MAX_CLAIM_ATTEMPTS = 150;
const RENEWAL_INTERVAL_MS = 1000;

function createUploadLock(context: QueryContext, uploadKey: string): Lock {
  const lock = { uploadKey, holderId: randomUUID() };
  let renewalTimer: NodeJS.Timeout | undefined;
  return {
    lock: async (signal, cancelRequest) => {
      for (let attempt = 1; !(await claimUploadLock(context, lock)); attempt += 1) {
        if (attempt === MAX_CLAIM_ATTEMPTS) throw new Error(`uploadKey=${uploadKey} is locked at attempt=${attempt}`);
        await requestUploadLockRelease(context, uploadKey);
        await sleep(RETRY_INTERVAL_MS, undefined, { signal });
      }
      const renewLock = async (): Promise<void> => {
        const mayContinue = await renewUploadLock(context, lock).catch(() => false);
        if (!mayContinue) await cancelRequest();
      };
      renewalTimer = setInterval(() => void renewLock(), RENEWAL_INTERVAL_MS);
    },
    unlock: () => {
      clearInterval(renewalTimer);
      return deleteUploadLock(context, lock);
    },
  };
}

/**
 * Lets one request at a time use an upload, across all servers. A new request cancels the current one, which is
 * usually a connection that the phone has lost.
 */
export function createUploadLocker(context: QueryContext): Locker {
  return { newLock: (uploadKey) => createUploadLock(context, uploadKey) };
}
