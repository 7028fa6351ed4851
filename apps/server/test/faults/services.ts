/** Each test file starts its own services, on loopback and in a temporary directory. They end with the file. */
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { afterAll } from 'vitest';
import { startLocalNginx } from '../../dev/local-nginx';
import { checkPort, type LocalService, startLocalService } from '../../dev/local-service';
import { findFreePort } from '../../dev/free-port';
import { createProductionAdapters } from '../../src/adapters';
import { parseConfig } from '../../src/config';
import { createContext } from '../../src/create-context';

const MAIN_PATH = path.join(import.meta.dirname, '../../dist/main.js');

const cleanups = [];
afterAll(async () => {
  for (const cleanUp of cleanups.reverse()) await cleanUp();
});

export function addCleanup(cleanUp: () => unknown) {
  cleanups.push(cleanUp);
}

export function stopAfterAll(service: LocalService, signal: NodeJS.Signals = 'SIGKILL') {
  addCleanup(() => service.stop(signal));
  return service;
}

export async function createWorkDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'short-video-faults-'));
  addCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** PostgreSQL refuses to run as root. */
async function getPostgresAccount() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  return { uid: Number((await execa`id -u postgres`).stdout), gid: Number((await execa`id -g postgres`).stdout) };
}

/** Creates a cluster and sets DATABASE_URL, so that this file reaches no other. SIGQUIT stops it as a crash does. */
export async function startPostgres() {
  const { stdout: binDirectory } = await execa`pg_config --bindir`;
  const options = { ...(await getPostgresAccount()), cwd: await createWorkDirectory() };
  await chown(options.cwd, options.uid, options.gid);
  await execa(options)`${binDirectory}/initdb --pgdata=data --username=test --auth=trust --locale=C.UTF-8 --no-sync`;

  const port = await findFreePort();
  const settings = [`--port=${port}`, '--listen_addresses=127.0.0.1', '--unix_socket_directories='];
  const checkReady = () =>
    execa`${binDirectory}/pg_isready --host=127.0.0.1 --port=${port} --username=test --dbname=postgres`;
  process.env.DATABASE_URL = `postgres://owner@127.0.0.1:${port}/postgres`;
  const service = await startLocalService(`${binDirectory}/postgres`, ['-D', 'data', ...settings], {
    ...options,
    checkReady,
  });
  stopAfterAll(service, 'SIGQUIT');
  // As in production, the server is no superuser.
  await execa`${binDirectory}/createuser --host=127.0.0.1 --port=${port} --username=test --createdb owner`;
  return service;
}

export async function startRedis() {
  const port = await findFreePort();
  const service = await startLocalService(
    'redis-server',
    ['--bind', '127.0.0.1', '--port', String(port), '--save', ''],
    {
      cwd: await createWorkDirectory(),
      checkReady: () => checkPort(port),
    },
  );
  return { ...stopAfterAll(service), url: `redis://127.0.0.1:${port}` };
}

export async function startNginx({ PUBLIC_URL, MEDIA_DIRECTORY }, upstreams: { port: number }[]) {
  const service = await startLocalNginx({
    workDirectory: await createWorkDirectory(),
    port: Number(new URL(PUBLIC_URL).port),
    upstreamPorts: upstreams.map(({ port }) => port),
    mediaDirectory: MEDIA_DIRECTORY,
    certificateDirectory: process.env.CERTIFICATE_DIRECTORY,
  });
  return stopAfterAll(service);
}

/** Runs the production build. Its `url` bypasses nginx. */
export async function startServerProcess(environment, PROCESS_ROLES: string) {
  const [port, metricsPort] = [await findFreePort(), await findFreePort()];
  const service = await startLocalService('node', [MAIN_PATH], {
    env: { ...environment, PROCESS_ROLES, PORT: port, METRICS_PORT: metricsPort, TMPDIR: await createWorkDirectory() },
    checkReady: () => checkPort(PROCESS_ROLES.includes('api') ? port : metricsPort),
  });
  return {
    ...stopAfterAll(service),
    port,
    url: `http://127.0.0.1:${port}`,
    metricsUrl: `http://127.0.0.1:${metricsPort}/metrics`,
  };
}

/** Gives the test direct access to the database and the storage. */
export async function openContext(environment) {
  const config = parseConfig({ ...environment, LOG_LEVEL: 'silent' });
  const { context, closeContext } = await createContext(config, createProductionAdapters(config));
  addCleanup(closeContext);
  return context;
}
