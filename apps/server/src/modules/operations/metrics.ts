import Fastify from 'fastify';
import { collectDefaultMetrics, exponentialBuckets, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from '../../context';
import { listenOnPort } from '../../infra/http/listener';
import type { ServerModule } from '../../server-module';
import { countDueJobs, countFailedJobs, countOpenRooms, type NamedCount } from './metrics.repository';

/** From 1 ms to 8 s. */
const LATENCY_BUCKETS_SEC = exponentialBuckets(0.001, 2, 14);
/** From 50 ms to 14 minutes. */
const JOB_BUCKETS_SEC = exponentialBuckets(0.05, 2, 15);

export interface Metrics {
  /** Returns modules that also record the duration of each request, event and job. */
  instrumentModules: (modules: ServerModule[]) => ServerModule[];
  stopMetrics: () => Promise<void>;
}

function registerGauges(context: Context, registry: Registry): void {
  function registerDatabaseGauge(name: string, help: string, count: (context: Context) => Promise<NamedCount[]>): void {
    new Gauge({
      name,
      help,
      labelNames: ['name'],
      registers: [registry],
      async collect() {
        // The other metrics stay available while the database is down.
        const rows = await count(context).catch(() => []);
        this.reset();
        for (const row of rows) this.set({ name: row.name }, row.count);
      },
    });
  }

  registerDatabaseGauge('short_video_due_jobs', 'Jobs that wait for a runner', countDueJobs);
  registerDatabaseGauge('short_video_failed_jobs', 'Jobs whose last attempt failed', countFailedJobs);
  registerDatabaseGauge('short_video_rooms', 'Live streams and calls in progress', countOpenRooms);
  new Gauge({
    name: 'short_video_sockets',
    help: 'Sockets connected to this process',
    registers: [registry],
    collect() {
      this.set(context.io.sockets.sockets.size);
    },
  });
}

function measureCalls<Arguments extends unknown[], Result>(
  histogram: Histogram,
  name: string,
  run: (...runArguments: Arguments) => Promise<Result> | Result,
): (...runArguments: Arguments) => Promise<Result> {
  return async (...runArguments) => {
    const stopTimer = histogram.startTimer({ name });
    try {
      return await run(...runArguments);
    } finally {
      stopTimer();
    }
  };
}

function instrumentModules(registry: Registry, modules: ServerModule[]): ServerModule[] {
  const createHistogram = (subject: string, labelNames: string[], buckets: number[]): Histogram =>
    new Histogram({
      name: `short_video_${subject}_duration_seconds`,
      help: `Duration of each ${subject}`,
      labelNames,
      buckets,
      registers: [registry],
    });
  const requestDurations = createHistogram('request', ['method', 'route', 'status'], LATENCY_BUCKETS_SEC);
  const eventDurations = createHistogram('event', ['name'], LATENCY_BUCKETS_SEC);
  const jobDurations = createHistogram('job', ['name'], JOB_BUCKETS_SEC);

  const requestMetricsModule: ServerModule = {
    registerRawRoutes: (app) =>
      app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
        requestDurations.observe({ method, route: routeOptions.url ?? '', status: statusCode }, elapsedTime / 1000);
        done();
      }),
  };
  const measuredModules = modules.map((module) => ({
    ...module,
    events: module.events?.map(({ event, run }) => ({ event, run: measureCalls(eventDurations, event.name, run) })),
    jobs: module.jobs?.map((job) => ({ ...job, run: measureCalls(jobDurations, job.name, job.run) })),
  }));
  return [requestMetricsModule, ...measuredModules];
}

/** Serves `/metrics` in the Prometheus text format, on a port of its own so that the proxy never exposes it. */
export async function startMetrics(context: Context, port: number): Promise<Metrics> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerGauges(context, registry);

  const app = Fastify();
  app.get('/metrics', async (_request, reply) => reply.type(registry.contentType).send(await registry.metrics()));
  await listenOnPort(app, { host: context.config.METRICS_HOST, port, settingName: 'METRICS_PORT' });
  return { instrumentModules: (modules) => instrumentModules(registry, modules), stopMetrics: () => app.close() };
}
