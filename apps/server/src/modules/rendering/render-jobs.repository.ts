import type { QueryContext } from '../../infra/database/database';

/** A table whose rows have the status `processing` until a job has rendered them. */
export type RenderTable = 'videos' | 'stories';

function updateProcessingRow({ db }: QueryContext, table: RenderTable, id: string) {
  return db.updateTable(table).where('id', '=', id).where('status', '=', 'processing');
}

export async function updateRenderHeartbeat(context: QueryContext, table: RenderTable, id: string): Promise<void> {
  await updateProcessingRow(context, table, id).set({ renderHeartbeatAt: context.clock.now() }).execute();
}

export async function markRenderFailed(context: QueryContext, table: RenderTable, id: string): Promise<void> {
  await updateProcessingRow(context, table, id).set({ status: 'failed' }).execute();
}

export async function listRenderIdsWithoutHeartbeat(
  { db }: QueryContext,
  table: RenderTable,
  since: Date,
): Promise<string[]> {
  const rows = await db
    .selectFrom(table)
    .select('id')
    .where('status', '=', 'processing')
    .where('renderHeartbeatAt', '<', since)
    .execute();
  return rows.map((row) => row.id);
}
