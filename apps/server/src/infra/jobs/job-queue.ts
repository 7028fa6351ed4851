import { type Expression, type RawBuilder, sql } from 'kysely';
import type { QueryContext } from '../database/database';

/** The payload of each job. Each `<module>.jobs.ts` adds its jobs by module augmentation. */
export interface JobPayloads {
  deleteFiles: { keyPrefix: string };
}

export type JobName = keyof JobPayloads;
export type EmptyPayload = Record<string, never>;

interface EnqueueOptions {
  /** Measured by the clock of the database, not by `context.clock`. */
  delayMs?: number;
  /** Replaces the pending job that has the same key, and keeps its position in the queue. */
  jobKey?: string;
}

/** Enqueues a job each time it is evaluated, so a statement can enqueue one for each row that it writes. */
export function buildEnqueueExpression<Name extends JobName>(
  name: Name,
  payload: Expression<JobPayloads[Name]>,
  { delayMs = 0, jobKey }: EnqueueOptions = {},
): RawBuilder<number> {
  // Every mode but unsafe_dedupe first searches the queue, even without a key. That plan is cached while the queue is
  // empty, and then reads a whole backlog for each new job. A random key never matches, so nothing is deduplicated.
  const keyArguments = jobKey
    ? sql`job_key => ${jobKey}, job_key_mode => 'preserve_run_at'`
    : sql`job_key => gen_random_uuid()::text, job_key_mode => 'unsafe_dedupe'`;
  return sql`(graphile_worker.add_job(
    ${name},
    ${payload},
    run_at => now() + ${delayMs} * interval '1 millisecond',
    ${keyArguments}
  )).id`;
}

/** Inside a transaction, the job exists only if the transaction commits. A job must be safe to run twice. */
export async function enqueueJob<Name extends JobName>(
  { db }: QueryContext,
  name: Name,
  payload: JobPayloads[Name],
  options?: EnqueueOptions,
): Promise<void> {
  await sql`select ${buildEnqueueExpression(name, sql`${JSON.stringify(payload)}::json`, options)}`.execute(db);
}
