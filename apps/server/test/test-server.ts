import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { openRealtimeClient, type SignedInUser } from '../dev/signed-in-user';
import type { TemporaryServerOptions } from '../dev/temporary-server';
import { server, startCurrentServer } from './current-server';

export { server } from './current-server';

/** Runs one server with its own database for the calling test file. */
export function setUpTestServer(options?: TemporaryServerOptions) {
  beforeAll(() => startCurrentServer(options));
  afterAll(() => server.stopServer());
}

/** Connects the phone's RealtimeClient until the end of the test. */
export async function connectSocket(user: Pick<SignedInUser, 'serverUrl' | 'sessionToken'>) {
  const client = await openRealtimeClient(user);
  onTestFinished(client.disconnect);
  return client;
}
