/** Janus and coturn on loopback, with the configuration in `deploy/`, for tests and benchmarks. */
import { once } from 'node:events';
import { appendFile, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { networkInterfaces, tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { StartupError } from '../../src/infra/startup-error';
import { findFreePort } from '../free-port';

const DEPLOY_DIRECTORY = fileURLToPath(new URL('../../../../deploy', import.meta.url));
const LOOPBACK_ADDRESS = '127.0.0.1';
const SECRET = 'loopback-secret';

type StopProcess = () => Promise<void>;

export interface RunningJanus {
  port: number;
  /** The WebSocket of the Admin API, which lists sessions and handles. */
  adminUrl: string;
  environment: { JANUS_URL: string; JANUS_SECRET: string };
  stopJanus: StopProcess;
}

function assertIsolatedNetwork(): void {
  if (!('sfu0' in networkInterfaces())) {
    throw new StartupError('Janus must run on an isolated network. Put .ci/isolate-network before this command.');
  }
}

/** Returns a temporary copy of `deploy/NAME` with its placeholders filled, and `port` instead of `defaultPort`. */
async function copyConfiguration(name: string, defaultPort: number, port: number): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), `short-video-${name}-`));
  for (const fileName of await readdir(path.join(DEPLOY_DIRECTORY, name))) {
    const text = (await readFile(path.join(DEPLOY_DIRECTORY, name, fileName), 'utf8'))
      .replace(/<\w+_ADDRESS>/g, LOOPBACK_ADDRESS)
      .replace(/<\w+_SECRET>/g, SECRET)
      .replace(String(defaultPort), String(port));
    await writeFile(path.join(directory, fileName), text);
  }
  return directory;
}

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_ADDRESS);
  const [{ status }] = await Promise.allSettled([once(socket, 'connect')]);
  socket.destroy();
  return status === 'fulfilled';
}

/** Resolves when the process listens on `port`. Stopping it kills it, and deletes `directory`. */
async function startProcess(
  [program, ...programArguments]: [string, ...string[]],
  { directory, port }: { directory: string; port: number },
): Promise<StopProcess> {
  const subprocess = execa(program, programArguments, { cwd: directory, reject: false });
  while (!(await isListening(port))) {
    const result = await Promise.race([subprocess, sleep(50)]);
    if (result) throw new StartupError(`${program} must be installed and on PATH. It did not start: ${result.message}`);
  }
  return async () => {
    subprocess.kill('SIGKILL');
    await subprocess;
    await rm(directory, { recursive: true, force: true });
  };
}

/** Pass the `port` of a stopped server to restart it. */
export async function startJanus({ port }: { port?: number } = {}): Promise<RunningJanus> {
  assertIsolatedNetwork();
  port ??= await findFreePort();
  const adminPort = await findFreePort();
  const directory = await copyConfiguration('janus', 8188, port);
  await appendFile(
    path.join(directory, 'janus.transport.websockets.jcfg'),
    `admin: { admin_ws = true; admin_ws_ip = "${LOOPBACK_ADDRESS}"; admin_ws_port = ${adminPort} }\n`,
  );
  return {
    port,
    adminUrl: `ws://${LOOPBACK_ADDRESS}:${adminPort}`,
    environment: { JANUS_URL: `ws://${LOOPBACK_ADDRESS}:${port}`, JANUS_SECRET: SECRET },
    stopJanus: await startProcess(['janus', '--configs-folder', directory], { directory, port: adminPort }),
  };
}

export async function startCoturn(): Promise<{ environment: Record<string, string>; stopCoturn: StopProcess }> {
  const port = await findFreePort();
  const directory = await copyConfiguration('coturn', 3478, port);
  await appendFile(
    path.join(directory, 'turnserver.conf'),
    'allow-loopback-peers\npidfile=turnserver.pid\nuserdb=turndb\n',
  );
  return {
    environment: { TURN_URL: `turn:${LOOPBACK_ADDRESS}:${port}`, TURN_SECRET: SECRET },
    stopCoturn: await startProcess(['turnserver', '-c', path.join(directory, 'turnserver.conf')], { directory, port }),
  };
}
