import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type Environment, parseConfig } from '../src/config';
import type { Adapters } from '../src/context';
import { createRandomToken } from '../src/infra/crypto';
import { createDatabaseIfAbsent, createDatabaseName, dropDatabase, getDatabaseUrl } from './databases';
import { type ServerWithFakes, startServerWithFakes } from './fake-server';
import { findFreePort } from './free-port';
import { createLocalEnvironment } from './local-environment';

export interface TemporaryEnvironment {
  environment: Environment & { DATABASE_URL: string; PUBLIC_URL: string; MEDIA_DIRECTORY: string };
  deleteData: () => Promise<void>;
}

export interface TemporaryServerOptions {
  templateName?: string;
  environment?: Environment;
  adapters?: Partial<Adapters>;
}

/** The settings of a server on loopback with a new database and a new media directory. */
export async function createTemporaryEnvironment(templateName?: string): Promise<TemporaryEnvironment> {
  const databaseName = createDatabaseName('test');
  await createDatabaseIfAbsent(databaseName, templateName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'short-video-media-'));
  const port = await findFreePort();
  return {
    environment: {
      ...createLocalEnvironment(createRandomToken()),
      DATABASE_URL: getDatabaseUrl(databaseName),
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      MEDIA_DIRECTORY: mediaDirectory,
    },
    deleteData: async () => {
      await dropDatabase(databaseName);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

/** `stopServer` also deletes the data. No scheduler runs, so a cron job runs only when it is called. */
export async function startTemporaryServer(options: TemporaryServerOptions = {}): Promise<ServerWithFakes> {
  const { environment, deleteData } = await createTemporaryEnvironment(options.templateName);
  const config = parseConfig({ ...environment, PROCESS_ROLES: 'api,worker,renderer', ...options.environment });
  const server = await startServerWithFakes(config, { adapters: options.adapters });
  return { ...server, stopServer: () => server.stopServer().finally(deleteData) };
}
