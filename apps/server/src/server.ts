import type { Config } from './config';
import type { Adapters, Context } from './context';
import { createContext } from './create-context';
import { checkFfmpeg } from './infra/ffmpeg/ffmpeg';
import { createHttpApp } from './infra/http/http-app';
import { startJobRunners } from './infra/jobs/job-runners';
import { acceptSockets } from './infra/realtime/accept-sockets';
import { serverModules } from './modules';
import { authenticateSession } from './modules/auth/sessions.service';
import type { ServerModule } from './server-module';

const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  context: Context;
  stopServer: () => Promise<void>;
}

export async function startServer(
  config: Config,
  adapters: Adapters,
  additionalModules: ServerModule[] = [],
): Promise<RunningServer> {
  const modules = [...additionalModules, ...serverModules];
  const [{ context, closeContext }] = await Promise.all([createContext(config, adapters), checkFfmpeg()]);

  const app = await createHttpApp(context, modules, authenticateSession);
  const closeSockets = acceptSockets(context, app.server, modules, authenticateSession);
  const stopJobRunners = await startJobRunners(
    context,
    modules.flatMap((module) => module.jobs ?? []),
  );
  if (config.PROCESS_ROLES.includes('api')) await app.listen({ host: config.HOST, port: config.PORT });

  const stopServer = async (): Promise<void> => {
    await closeSockets();
    // A keep-alive connection that is busy now would otherwise stay open for its whole idle timeout.
    const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await app.close();
    clearInterval(idleTimer);
    await stopJobRunners();
    await closeContext();
  };
  return { context, stopServer };
}
