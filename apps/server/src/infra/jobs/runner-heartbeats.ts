import { sql } from 'kysely';
import type { Context } from '../../context';
import { SECOND_MS } from '../clock';

const HEARTBEAT_INTERVAL_MS = 4 * SECOND_MS;
const HEARTBEAT_TIMEOUT = sql`interval '20 seconds'`;

/** Heartbeats use the clock of the database, because the clocks of two machines can differ. */
async function recordHeartbeats({ db }: Context, runnerIds: Set<string>): Promise<void> {
  await sql`
    insert into job_runners (id, heartbeat_at) select unnest(${[...runnerIds]}::text[]), now()
    on conflict (id) do update set heartbeat_at = now()`.execute(db);
}

async function unlockAbandonedJobs({ db, logger }: Context): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    delete from job_runners where heartbeat_at < now() - ${HEARTBEAT_TIMEOUT}
    returning id, graphile_worker.force_unlock_workers(array[id])`.execute(db);
  for (const { id } of rows) logger.info({ runnerId: id }, 'unlocked the jobs of a stopped runner');
}

/**
 * graphile-worker keeps the jobs of a killed process locked for 4 hours. So each process reports that its runners
 * are alive, and unlocks the jobs of runners that have stopped reporting. Returns the function that stops this.
 */
export async function startRunnerHeartbeats(context: Context, runnerIds: Set<string>): Promise<() => void> {
  async function exchangeHeartbeats(): Promise<void> {
    try {
      await recordHeartbeats(context, runnerIds);
      await unlockAbandonedJobs(context);
    } catch (error) {
      context.logger.warn({ err: error }, 'runner heartbeat failed');
    }
  }

  await exchangeHeartbeats();
  const timer = setInterval(() => void exchangeHeartbeats(), HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
