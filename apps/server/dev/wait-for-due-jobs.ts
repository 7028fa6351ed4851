import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { QueryContext } from '../src/infra/database/database';

/** Resolves when no job is due or running. */
export async function waitForDueJobs({ db }: QueryContext): Promise<void> {
  const dueJobs = sql`select from graphile_worker.jobs where run_at <= now() and attempts < max_attempts limit 1`;
  while ((await dueJobs.execute(db)).rows.length > 0) await sleep(20);
}
