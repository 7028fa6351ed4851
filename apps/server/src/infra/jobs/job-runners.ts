import { EventEmitter } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseCronItems, run, type TaskList, type WorkerEvents } from 'graphile-worker';
import type { Config } from '../../config';
import type { Context } from '../../context';
import { createPool } from '../database/database';
import type { JobHandler, RunnerName } from './job-handler';
import { createJobLogger } from './job-logger';
import { startRunnerHeartbeats } from './runner-heartbeats';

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
  const runnerIds: string[] = [];
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => runnerIds.push(workerPool.id));

  const runners = await Promise.all(
    RUNNERS.filter(({ role }) => roles.includes(role)).map(({ name, concurrency }) =>
      run({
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
        // Only in batch mode does the library retry the release of a job after a lost connection.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      }),
    ),
  );
  const stopHeartbeats = await startRunnerHeartbeats(context, runnerIds);

  let isStopping = false;
  // A runner stops by itself after a long database outage. The rejection ends the process, so that it is restarted.
  void Promise.race(runners.map((runner) => runner.promise)).then(() => {
    if (!isStopping) throw new Error('a job runner stopped unexpectedly');
  });
  return async () => {
    isStopping = true;
    await Promise.allSettled(runners.map((runner) => runner.stop()));
    stopHeartbeats();
    await pgPool.end();
  };
}
