import { hideUserEvent } from '@short-video/contract/blocks';
import { ApiError } from '@short-video/contract/errors';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { UserSummary } from '@short-video/contract/users';
import type { Context } from '../../context';
import { runTransaction } from '../../infra/database/database';
import { emitEvent, getUserChannel } from '../../infra/realtime/realtime-server';
import { lockUserPair } from '../access/access.repository';
import { endCallBetween } from '../calls/calls.service';
import { clearFollow } from '../follows/follows.repository';
import { separateLiveUsers } from '../live/live-streams.service';
import { deleteSubscriptionsBetween } from '../subscriptions/subscriptions.repository';
import { toUserPage } from '../users/users.mappers';
import { type BlockParams, fetchBlockedUsers, insertBlock } from './blocks.repository';

/**
 * Idempotent. The access policy hides the two users from each other; this ends what already connects them.
 * It has no access check, so that blocking first cannot protect a user from being blocked. An unknown id succeeds too.
 */
export async function blockUser(context: Context, block: BlockParams): Promise<void> {
  const { blockerId, blockedId } = block;
  if (blockerId === blockedId) throw new ApiError('self_not_allowed', `userId=${blockedId} is the caller`);
  const userIds: [string, string] = [blockerId, blockedId];

  const isInserted = await runTransaction(context, async (transaction) => {
    await lockUserPair(transaction, userIds);
    await clearFollow(transaction, { followerId: blockerId, followeeId: blockedId });
    await clearFollow(transaction, { followerId: blockedId, followeeId: blockerId });
    await deleteSubscriptionsBetween(transaction, userIds);
    return insertBlock(transaction, block);
  });

  await endCallBetween(context, userIds);
  await separateLiveUsers(context, userIds);
  emitEvent(context, [getUserChannel(blockerId)], hideUserEvent, { userId: blockedId });
  if (isInserted) emitEvent(context, [getUserChannel(blockedId)], hideUserEvent, { userId: blockerId });
}

export async function listBlockedUsers(
  context: Context,
  { viewerId, query }: { viewerId: string; query: PageQuery },
): Promise<Page<UserSummary>> {
  return toUserPage(context, await fetchBlockedUsers(context, viewerId, query));
}
