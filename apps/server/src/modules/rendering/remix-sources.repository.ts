import type { Remix } from '@short-video/contract/edit-spec';
import { ApiError } from '@short-video/contract/errors';
import type { QueryContext } from '../../infra/database/database';
import { isVisibleVideo } from '../access/access.predicates';

/** Returns the media key of the source. Every refusal has the same error, so it reveals nothing about the author. */
export async function requireRemixSourceKey(
  context: QueryContext,
  { viewerId, remix: { type, sourceVideoId } }: { viewerId: string; remix: Remix },
): Promise<string> {
  const source = await context.db
    .selectFrom('videos')
    .select('mediaKey')
    .where('id', '=', sourceVideoId)
    .where(type === 'duet' ? 'duetOn' : 'stitchOn', '=', true)
    .where(isVisibleVideo(context, null))
    .where(isVisibleVideo(context, viewerId))
    .executeTakeFirst();
  if (!source?.mediaKey) {
    throw new ApiError('remix_unavailable', `sourceVideoId=${sourceVideoId} is not available for type=${type}`);
  }
  return source.mediaKey;
}
