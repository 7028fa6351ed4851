import { type RawBuilder, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';

export interface NamedCount {
  name: string;
  count: number;
}

async function countJobs({ db }: QueryContext, condition: RawBuilder<unknown>): Promise<NamedCount[]> {
  const { rows } = await sql<NamedCount>`
    select task_identifier as name, count(*) from graphile_worker.jobs where ${condition} group by 1`.execute(db);
  return rows;
}

export function countDueJobs(context: QueryContext): Promise<NamedCount[]> {
  return countJobs(context, sql`run_at <= now() and locked_at is null and attempts < max_attempts`);
}

export function countFailedJobs(context: QueryContext): Promise<NamedCount[]> {
  return countJobs(context, sql`last_error is not null`);
}

export async function countOpenRooms({ db }: QueryContext): Promise<NamedCount[]> {
  const { rows } = await sql<NamedCount>`
    select 'stream' as name, count(*) from live_streams where ended_at is null
    union all select 'call', count(*) from calls where ended_at is null`.execute(db);
  return rows;
}
