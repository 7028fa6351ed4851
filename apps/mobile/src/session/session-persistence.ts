import { type User, userSchema } from '@short-video/contract/users';
import type { SecureStore } from '../dependencies/secure-store';
import { readCacheEntry, writeCacheEntry } from '../storage/cache-entries';
import type { LocalDatabase } from '../storage/local-database';
import { endSession, sessionStore, startSession } from './session-store';

interface Stores {
  secureStore: SecureStore;
  database: LocalDatabase;
}

export async function restoreSession({ secureStore, database }: Stores, defaultServerUrl: string): Promise<void> {
  const [serverUrl, sessionToken, user] = await Promise.all([
    secureStore.getItem('serverUrl'),
    secureStore.getItem('sessionToken'),
    readCacheEntry(database, 'me', userSchema),
  ]);
  if (serverUrl && sessionToken && user) {
    sessionStore.serverUrl = serverUrl;
    startSession({ sessionToken, user });
  } else {
    sessionStore.serverUrl = defaultServerUrl || (serverUrl ?? '');
    endSession();
  }
}

export async function saveSession(secureStore: SecureStore): Promise<void> {
  const { serverUrl, session } = sessionStore;
  await secureStore.setItem('serverUrl', serverUrl);
  await secureStore.setItem('sessionToken', session?.sessionToken ?? '');
}

export function saveUser(database: LocalDatabase, user: User): Promise<void> {
  return writeCacheEntry(database, 'me', user);
}
