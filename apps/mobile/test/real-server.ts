/** The server of acceptance tests: the real one, in a child process with its own database. */
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createApiClient } from '@short-video/client/api-client';
import { launchApp } from './app-driver';
import { createPhone } from './phone';

const ENTRY_PATH = path.resolve(__dirname, '../../server/test/acceptance-server.ts');

let child;
let serverUrl: string;

beforeAll(async () => {
  child = fork(ENTRY_PATH, { execArgv: ['--import', 'tsx'] });
  serverUrl = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`the server exited with exitCode=${exitCode}`)));
  });
  child.on('message', (message) => child.emit(message.callId, message));
});

afterAll(async () => {
  child.disconnect();
  await once(child, 'exit');
});

/** Calls a function that a file in `apps/server/test/factories` exports. Arguments and result travel as JSON. */
export async function callFactory(name: string, ...factoryArguments: unknown[]) {
  const callId = randomUUID();
  child.send({ callId, name, factoryArguments });
  const [{ result, error }] = await once(child, callId);
  if (error) throw new Error(`factory name=${name} failed: ${error}`);
  return result?.type === 'Buffer' ? Buffer.from(result) : result;
}

export async function createUser(params = {}) {
  const user = await callFactory('createUser', params);
  return {
    ...user,
    api: createApiClient({ fetch, getServerUrl: () => serverUrl, getSessionToken: () => user.sessionToken }),
  };
}

/** `user: null` starts the app signed out. */
export async function openAppAs(user, location = '/') {
  const phone = await createPhone({ serverUrl, user, sessionToken: user?.sessionToken });
  await launchApp(phone, location);
  return phone;
}
