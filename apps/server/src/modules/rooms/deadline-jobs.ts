import type { QueryContext } from '../../infra/database/database';
import type { RoomKind } from '../../infra/database/schema.generated';
import { enqueueJob } from '../../infra/jobs/job-queue';

/** The delay is measured by the clock of the database, and the deadline by `context.clock`. */
const CLOCK_SKEW_MARGIN_MS = 500;

const JOB_NAMES = { call: 'endOverdueCalls', stream: 'endOverdueStreams', battle: 'endOverdueBattles' } as const;

/** Runs the job that enforces the stored deadlines of `kind` just after `delayMs`. Each also runs every minute. */
export function enqueueDeadlineJob(context: QueryContext, kind: RoomKind | 'battle', delayMs: number): Promise<void> {
  return enqueueJob(context, JOB_NAMES[kind], {}, { delayMs: delayMs + CLOCK_SKEW_MARGIN_MS });
}
