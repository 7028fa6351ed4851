import { ApiError } from '@short-video/contract/errors';
import { acquireLock, type QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import { isVisibleUser, isVisibleVideo, type ViewerId } from './access.predicates';

interface UserAccessParams {
  viewerId: ViewerId;
  userId: string;
}

interface VideoAccessParams {
  viewerId: ViewerId;
  videoId: string;
}

const selectVisibleUser = defineQuery((context, { viewerId, userId }: UserAccessParams) =>
  context.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where(isVisibleUser(context, viewerId, 'users.id')),
);

const selectVisibleVideo = defineQuery((context, { viewerId, videoId }: VideoAccessParams) =>
  context.db
    .selectFrom('videos')
    .select(['id', 'authorId', 'audience', 'commentsOn', 'durationSec', 'hashtags', 'soundId'])
    .where('id', '=', videoId)
    .where(isVisibleVideo(context, viewerId)),
);

/** Throws the same `not_found` for a missing user and for one whom the viewer may not see. */
export async function requireVisibleUser(context: QueryContext, params: UserAccessParams) {
  const [user] = await selectVisibleUser(context, params);
  if (!user) throw new ApiError('not_found', `userId=${params.userId} not found`);
  return user;
}

/** Throws the same `not_found` for a missing video and for one that the viewer may not see. */
export async function requireVisibleVideo(context: QueryContext, params: VideoAccessParams) {
  const [video] = await selectVisibleVideo(context, params);
  if (!video) throw new ApiError('not_found', `videoId=${params.videoId} not found`);
  return video;
}

/** Serializes a block with every change that a block forbids, such as a follow. Call it before the access check. */
export async function lockUserPair(transaction: QueryContext, userIds: [string, string]): Promise<void> {
  await acquireLock(transaction, `user-pair:${userIds.toSorted().join()}`);
}
