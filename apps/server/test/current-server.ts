import type { ServerWithFakes } from '../dev/fake-server';
import { startTemporaryServer, type TemporaryServerOptions } from '../dev/temporary-server';

/** The server of the current test file, with its `context` and its fakes. */
export let server: ServerWithFakes;

export async function startCurrentServer(options: TemporaryServerOptions = {}) {
  server = await startTemporaryServer({ templateName: process.env.TEMPLATE_DATABASE_NAME, ...options });
}
