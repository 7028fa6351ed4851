import type { FastifyInstance } from 'fastify';
import { StartupError } from '../startup-error';

const IDLE_CHECK_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 10_000;

export async function listenOnPort(
  app: FastifyInstance,
  { host, port, settingName }: { host: string; port: number; settingName: string },
): Promise<void> {
  await app.ready();
  await app.listen({ host, port }).catch((cause: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot listen on ${host}:${port} (${cause.code}). Check ${settingName}.`);
  });
}

/** Waits for the requests in progress. A transfer that outlasts DRAIN_TIMEOUT_MS is cut, and its client resumes it. */
export async function closeHttpApp(app: FastifyInstance): Promise<void> {
  // A keep-alive connection that is busy now would otherwise stay open for its whole idle timeout.
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await app.close();
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}
