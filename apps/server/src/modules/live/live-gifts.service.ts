import { ApiError } from '@short-video/contract/errors';
import type { Gift } from '@short-video/contract/gifts';
import { liveServerEvents } from '@short-video/contract/live-activity';
import type { Context } from '../../context';
import { addBattleScore, findOpenBattle } from '../battles/battles.repository';
import { emitBattleUpdate } from '../battles/battles.service';
import { toUserSummary } from '../users/users.mappers';
import { requireProfile } from '../users/users.repository';
import { emitToStream } from './emit-to-stream';
import { incrementStreamCounts, requireWatchableStream } from './live-streams.repository';

/** Counts a gift to the host. `coins` is its cost: the host earns half of it, and a battle scores all of it. */
export async function recordStreamGift(
  transaction: Context,
  { streamId, fromId, toId, coins }: { streamId: string; fromId: string; toId: string; coins: number },
): Promise<void> {
  const { hostId } = await requireWatchableStream(transaction, { viewerId: fromId, streamId });
  if (toId !== hostId) throw new ApiError('validation_failed', `toId=${toId} is not the host of streamId=${streamId}`);

  await incrementStreamCounts(transaction, streamId, { giftCount: 1, coinsEarned: coins / 2 });
  await addBattleScore(transaction, { streamId, coins });
}

export async function emitStreamGift(
  context: Context,
  { id, streamId, gift, fromId }: { id: string; streamId: string; gift: Gift; fromId: string },
): Promise<void> {
  const { summary } = await requireProfile(context, { viewerId: null, userId: fromId });
  const sender = toUserSummary(context, summary);
  await emitToStream(context, {
    streamId,
    event: liveServerEvents.gift,
    authorIds: [fromId],
    createPayload: (hiddenAuthorIds) => (hiddenAuthorIds.includes(fromId) ? null : { id, streamId, gift, sender }),
  });

  const battle = await findOpenBattle(context, streamId);
  if (battle?.status === 'active') await emitBattleUpdate(context, battle.id);
}
