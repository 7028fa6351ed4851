import { ApiError } from '@short-video/contract/errors';
import { acquireLock, type QueryContext } from '../../infra/database/database';
import { isVisibleUser, isVisibleVideo, type ViewerId } from './access.predicates';

/** Throws the same `not_found` for a missing user and for one whom the viewer may not see. */
export function requireVisibleUser(
  context: QueryContext,
  { viewerId, userId }: { viewerId: ViewerId; userId: string },
) {
  return context.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where(isVisibleUser(context, viewerId, 'users.id'))
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `userId=${userId} not found`));
}

/** Throws the same `not_found` for a missing video and for one that the viewer may not see. */
export function requireVisibleVideo(
  context: QueryContext,
  { viewerId, videoId }: { viewerId: ViewerId; videoId: string },
) {
  return context.db
    .selectFrom('videos')
    .select(['id', 'authorId', 'audience', 'commentsOn', 'durationSec', 'hashtags', 'soundId'])
    .where('id', '=', videoId)
    .where(isVisibleVideo(context, viewerId))
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `videoId=${videoId} not found`));
}

/** Serializes a block with every change that a block forbids, such as a follow. Call it before the access check. */
export async function lockUserPair(transaction: QueryContext, userIds: [string, string]): Promise<void> {
  await acquireLock(transaction, `user-pair:${userIds.toSorted().join()}`);
}
