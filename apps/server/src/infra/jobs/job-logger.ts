import { type Job, Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

export function createJobLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string, meta?: { job?: Job; error?: unknown }) => {
    const { job, error } = meta ?? {};
    if (level !== 'error') logger.debug(message);
    // The library's message for a failed job quotes the error, which only the error serializer may write.
    else if (job) logger.error({ err: error, jobName: job.task_identifier, attempt: job.attempts }, 'job failed');
    else logger.error(message);
  });
}
