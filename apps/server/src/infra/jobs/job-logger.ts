import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

export function createJobLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string) => {
    if (level === 'error') logger.error(message);
    else logger.debug(message);
  });
}
