import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run, type RunnerOptions } from 'graphile-worker';

const RESTART_DELAY_MS = 1000;

/**
 * Starts a runner that is replaced whenever it stops by itself, which it does when a job ends while the database is
 * down. Returns the function that stops it.
 */
export async function startSupervisedRunner(options: RunnerOptions): Promise<() => Promise<void>> {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');
  let runner = await run(options);

  async function superviseRunner(): Promise<void> {
    await Promise.race([runner.promise, stopRequest]);
    while (!stopController.signal.aborted) {
      await sleep(RESTART_DELAY_MS);
      runner = await run(options).catch(() => runner);
      await Promise.race([runner.promise, stopRequest]);
    }
    // stop() rejects when the runner is already stopping.
    await Promise.allSettled([runner.stop(), runner.promise]);
  }

  const supervision = superviseRunner();
  return () => {
    stopController.abort();
    return supervision;
  };
}
