import type { Config } from './config';
import type { Adapters, Context } from './context';
import { createContext } from './create-context';
import { checkFfmpeg } from './infra/ffmpeg/ffmpeg';
import { createHttpApp } from './infra/http/http-app';
import { closeHttpApp, listenOnPort } from './infra/http/listener';
import { startJobRunners } from './infra/jobs/job-runners';
import { acceptSockets } from './infra/realtime/accept-sockets';
import { serverModules } from './modules';
import { authenticateSession } from './modules/auth/sessions.service';
import type { Metrics } from './modules/operations/metrics';
import { logStartup } from './modules/operations/startup-log';
import type { ServerModule } from './server-module';

export interface RunningServer {
  context: Context;
  /** Refuses new work, and waits for the requests, events and jobs in progress. */
  stopServer: () => Promise<void>;
}

/** Returns the function that stops the API. */
async function startApi(context: Context, modules: ServerModule[]): Promise<() => Promise<void>> {
  const app = await createHttpApp(context, modules, authenticateSession);
  const closeSockets = acceptSockets(context, app.server, modules, authenticateSession);
  await listenOnPort(app, { host: context.config.HOST, port: context.config.PORT, settingName: 'PORT' });
  return async () => {
    await closeSockets();
    await closeHttpApp(app);
  };
}

async function startConfiguredMetrics(context: Context): Promise<Metrics | null> {
  const port = context.config.METRICS_PORT;
  // Imported on demand, so that a server without metrics does not hold prom-client in memory.
  return port ? (await import('./modules/operations/metrics')).startMetrics(context, port) : null;
}

export async function startServer(
  config: Config,
  adapters: Adapters,
  additionalModules: ServerModule[] = [],
): Promise<RunningServer> {
  const [{ context, closeContext }] = await Promise.all([createContext(config, adapters), checkFfmpeg()]);
  const metrics = await startConfiguredMetrics(context);
  const plainModules = [...additionalModules, ...serverModules];
  const modules = metrics?.instrumentModules(plainModules) ?? plainModules;

  const jobs = modules.flatMap((module) => module.jobs ?? []);
  const stopJobRunners = await startJobRunners(context, jobs);
  const stopApi = config.PROCESS_ROLES.includes('api') ? await startApi(context, modules) : null;
  logStartup(context);

  const stopServer = async (): Promise<void> => {
    await Promise.all([stopApi?.(), stopJobRunners(), metrics?.stopMetrics()]);
    await closeContext();
    context.logger.info('server stopped');
  };
  return { context, stopServer };
}
