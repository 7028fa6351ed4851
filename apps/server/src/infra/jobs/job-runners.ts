import { EventEmitter } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseCronItems, type TaskList, type WorkerEvents } from 'graphile-worker';
import type { Config } from '../../config';
import type { Context } from '../../context';
import { createPool } from '../database/database';
import type { JobHandler, RunnerName } from './job-handler';
import { createJobLogger } from './job-logger';
import { startRunnerHeartbeats } from './runner-heartbeats';
import { startSupervisedRunner } from './supervised-runner';

const RUNNERS: { name: RunnerName; role: Config['PROCESS_ROLES'][number]; concurrency: number }[] = [
  { name: 'default', role: 'worker', concurrency: 4 },
  // One ffmpeg process keeps about four cores busy. A second keeps a long render from delaying every short one.
  { name: 'render', role: 'renderer', concurrency: Math.max(2, Math.floor(availableParallelism() / 4)) },
  { name: 'background', role: 'renderer', concurrency: 1 },
];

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
    RUNNERS.filter(({ role }) => roles.includes(role)).map(({ name, concurrency }) =>
      startSupervisedRunner({
        pgPool,
        concurrency,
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
