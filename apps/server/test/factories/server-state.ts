import { sql } from 'kysely';
import { waitForDueJobs } from '../../dev/wait-for-due-jobs';
import type { DB } from '../../src/infra/database/schema.generated';
import type { JobName } from '../../src/infra/jobs/job-queue';
import { serverModules } from '../../src/modules';
import { server } from '../current-server';

export function advanceClock(durationMs: number) {
  server.clock.advanceByMs(durationMs);
}

/** Runs a job at once. Delays use the clock of the database, so a deadline test advances the clock and calls this. */
export async function runJob(name: JobName, payload: object = {}) {
  const job = serverModules.flatMap((module) => module.jobs ?? []).find((handler) => handler.name === name);
  if (!job) throw new Error(`no handler for job name=${name}`);
  await job.run(server.context, payload);
}

export const waitForJobs = () => waitForDueJobs(server.context);

export async function countRows(table: keyof DB, filter: Record<string, unknown> = {}) {
  const rows = await server.context.db
    .selectFrom(table)
    .select(sql`1`.as('one'))
    .where((eb) => eb.and(filter))
    .execute();
  return rows.length;
}
