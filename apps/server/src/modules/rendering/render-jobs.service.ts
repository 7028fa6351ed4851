/** What the render jobs of videos and stories share. */
import { ApiError } from '@short-video/contract/errors';
import type { Context } from '../../context';
import { isInputError } from '../../infra/ffmpeg/ffmpeg';
import { enqueueJob } from '../../infra/jobs/job-queue';
import { type RenderedFiles, renderEdit } from './rendering.service';

/** Returns null when the input cannot be rendered. Throws any other error, so that the job runs again. */
export async function renderStoredEdit(
  context: Context,
  params: Parameters<typeof renderEdit>[1],
): Promise<RenderedFiles | null> {
  try {
    return await renderEdit(context, params);
  } catch (error) {
    if (!(error instanceof ApiError) && !isInputError(error)) throw error;
    context.logger.warn({ err: error, ...params.location, rendition: params.rendition }, 'render failed');
    return null;
  }
}

export async function enqueueFileDeletion(transaction: Context, keys: (string | null)[], delayMs = 0): Promise<void> {
  for (const key of keys) {
    if (key) await enqueueJob(transaction, 'deleteFiles', { keyPrefix: key }, { delayMs });
  }
}
