/** What the render jobs of videos and stories share. */
import { ApiError } from '@short-video/contract/errors';
import type { Context } from '../../context';
import { addMs, SECOND_MS } from '../../infra/clock';
import { isInputError } from '../../infra/ffmpeg/ffmpeg';
import { enqueueJob } from '../../infra/jobs/job-queue';
import { listRenderIdsWithoutHeartbeat, type RenderTable, updateRenderHeartbeat } from './render-jobs.repository';
import { type RenderedFiles, renderEdit } from './rendering.service';

const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
const HEARTBEAT_TIMEOUT_MS = 20 * SECOND_MS;

/**
 * Renders the edit of the row `location.resourceId` of `table`, and updates its heartbeat meanwhile.
 * Returns null when the input cannot be rendered. Throws any other error, so that the job runs again.
 */
export async function renderStoredEdit(
  context: Context,
  table: RenderTable,
  params: Parameters<typeof renderEdit>[1],
): Promise<RenderedFiles | null> {
  const id = params.location.resourceId;
  const heartbeatTimer = setInterval(() => {
    updateRenderHeartbeat(context, table, id).catch((error: unknown) =>
      context.logger.warn({ err: error, table, id }, 'render heartbeat failed'),
    );
  }, HEARTBEAT_INTERVAL_MS);

  try {
    return await renderEdit(context, params);
  } catch (error) {
    if (!(error instanceof ApiError) && !isInputError(error)) throw error;
    context.logger.warn({ err: error, table, id, rendition: params.rendition }, 'render failed');
    return null;
  } finally {
    clearInterval(heartbeatTimer);
  }
}

/** graphile-worker keeps the job of a killed process locked for 4 hours, so each of these renders needs a new job. */
export function listStaleRenderIds(context: Context, table: RenderTable): Promise<string[]> {
  return listRenderIdsWithoutHeartbeat(context, table, addMs(context.clock.now(), -HEARTBEAT_TIMEOUT_MS));
}

export async function enqueueFileDeletion(transaction: Context, keys: (string | null)[], delayMs = 0): Promise<void> {
  for (const key of keys) {
    if (key) await enqueueJob(transaction, 'deleteFiles', { keyPrefix: key }, { delayMs });
  }
}
