import { randomUUID } from 'node:crypto';
import { Database } from 'node-sqlite3-wasm';
import { createFakeDevice } from '../dev/fakes/fake-device';
import { createFakeFileSystem } from '../dev/fakes/fake-file-system';
import { createServerClients } from '../src/dependencies/server-clients';
import { saveUser } from '../src/session/session-persistence';
import type { LocalDatabase } from '../src/storage/local-database';
import { migrateLocalDatabase } from '../src/storage/local-migrations';

/** Real SQLite, compiled to WebAssembly. */
export function createSqliteDatabase(): LocalDatabase {
  const database = new Database();
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    getAllAsync: async (sql, params) => database.all(sql, params),
  };
}

/** The AppDependencies of a test. Its database, files and secure store survive a relaunch. */
export async function createPhone({ serverUrl, user = null, sessionToken = '', realtime = undefined }) {
  const network = {
    isConnected: true,
    /** Runs before each request. A test can delay the request, or fail it by throwing. */
    beforeRequest: (_url: string, _init: RequestInit): unknown => undefined,
  };
  async function sendRequest(url, init) {
    await network.beforeRequest(url, init);
    if (!network.isConnected) throw new TypeError('Network request failed');
    return fetch(url, init);
  }

  const clients = { ...createServerClients(sendRequest), ...(realtime && { realtime }) };
  const fileSystem = createFakeFileSystem({ fetch: sendRequest, createUri: () => `file:///cache/${randomUUID()}` });
  const device = createFakeDevice({ fileSystem, ...clients });
  const database = createSqliteDatabase();
  if (user) {
    await migrateLocalDatabase(database);
    await saveUser(database, user);
    await device.secureStore.setItem('serverUrl', serverUrl);
    await device.secureStore.setItem('sessionToken', sessionToken);
  }
  return { ...clients, ...device, network, database, defaultServerUrl: serverUrl, openDatabase: async () => database };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
