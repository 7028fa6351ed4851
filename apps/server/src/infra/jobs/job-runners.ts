import { EventEmitter } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseCronItems, type RunnerOptions, type TaskList, type WorkerEvents } from 'graphile-worker';
import type { Config } from '../../config';
import type { Context } from '../../context';
import { createPool } from '../database/database';
import type { JobHandler, RunnerName } from './job-handler';
import { createJobLogger } from './job-logger';
import { startRunnerHeartbeats } from './runner-heartbeats';
import { startSupervisedRunner } from './supervised-runner';

const BATCH_INTERVAL_MS = 20;
const PREFETCHED_JOB_TTL_MS = 1000;
/** One ffmpeg process keeps about four cores busy. A second keeps a long render from delaying every short one. */
const RENDER_CONCURRENCY = Math.max(2, Math.floor(availableParallelism() / 4));

const RUNNERS: { name: RunnerName; role: Config['PROCESS_ROLES'][number]; concurrency: number; batchSize: number }[] = [
  { name: 'default', role: 'worker', concurrency: 4, batchSize: 50 },
  { name: 'render', role: 'renderer', concurrency: RENDER_CONCURRENCY, batchSize: RENDER_CONCURRENCY },
  { name: 'background', role: 'renderer', concurrency: 1, batchSize: 1 },
];

function createBatchingPreset(batchSize: number): RunnerOptions['preset'] {
  return {
    worker: {
      // Without a local queue, every runner queries the database once for each new job of any runner.
      localQueue: {
        size: batchSize,
        ttl: PREFETCHED_JOB_TTL_MS,
        refetchDelay: { durationMs: BATCH_INTERVAL_MS, threshold: batchSize - 1, maxAbortThreshold: Infinity },
      },
      // Without batch mode, a job that ends while the database is down causes an unhandled rejection.
      completeJobBatchDelay: BATCH_INTERVAL_MS,
      failJobBatchDelay: 0,
      // A plan that is cached while the queue is empty reads a whole backlog for each batch.
      preparedStatements: false,
    },
  };
}

function createTaskList(context: Context, jobs: JobHandler[]): TaskList {
  const taskList: TaskList = {};
  for (const job of jobs) taskList[job.name] = (payload, { abortSignal }) => job.run(context, payload, abortSignal);
  return taskList;
}

/** Starts the runners of this process's roles, and returns the function that stops them. */
export async function startJobRunners(context: Context, jobs: JobHandler[]): Promise<() => Promise<void>> {
  const roles = context.config.PROCESS_ROLES;
  const pgPool = createPool(context.config.DATABASE_URL, context.logger);
  const cronItems = jobs.flatMap((job) =>
    job.cron ? { task: job.name, match: job.cron, options: { jobKey: job.name } } : [],
  );
  const runnerIds = new Set<string>();
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => {
    runnerIds.add(workerPool.id);
    void Promise.allSettled([workerPool.promise]).then(() => runnerIds.delete(workerPool.id));
  });

  const stopFunctions = await Promise.all(
    RUNNERS.filter(({ role }) => roles.includes(role)).map(({ name, concurrency, batchSize }) =>
      startSupervisedRunner({
        pgPool,
        concurrency,
        preset: createBatchingPreset(batchSize),
        taskList: createTaskList(
          context,
          jobs.filter((job) => job.runner === name),
        ),
        parsedCronItems: parseCronItems(name === 'default' && roles.includes('scheduler') ? cronItems : []),
        logger: createJobLogger(context.logger),
        noHandleSignals: true,
        events,
      }),
    ),
  );
  const stopHeartbeats = await startRunnerHeartbeats(context, runnerIds);
  return async () => {
    await Promise.all(stopFunctions.map((stopRunner) => stopRunner()));
    stopHeartbeats();
    await pgPool.end();
  };
}
