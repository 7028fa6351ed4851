import type { QueryContext } from '../../infra/database/database';

/** Changes nothing when another job has published the row meanwhile. */
export async function markRenderFailed({ db }: QueryContext, table: 'videos' | 'stories', id: string): Promise<void> {
  await db
    .updateTable(table)
    .set({ status: 'failed' })
    .where('id', '=', id)
    .where('status', '=', 'processing')
    .execute();
}
