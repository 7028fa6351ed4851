import type { Context } from '../../context';
import type { JobName, JobPayloads } from './job-queue';

/** Each runner has its own concurrency, so a render delays no push and an optimization delays no render. */
export type RunnerName = 'default' | 'render' | 'background';

interface JobOptions {
  runner?: RunnerName;
  /** A cron pattern in UTC. The scheduler enqueues the job with an empty payload. */
  cron?: string;
}

export interface JobHandler extends JobOptions {
  name: JobName;
  /** `signal` aborts when the process shuts down. */
  run: (context: Context, payload: unknown, signal?: AbortSignal) => Promise<void>;
}

export function handleJob<Name extends JobName>(
  name: Name,
  run: (context: Context, payload: JobPayloads[Name], signal?: AbortSignal) => Promise<void>,
  options: JobOptions = {},
): JobHandler {
  return { name, run: run as JobHandler['run'], runner: 'default', ...options };
}
