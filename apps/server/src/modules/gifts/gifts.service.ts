import { ApiError } from '@short-video/contract/errors';
import type { GiftSend, NewGiftSend } from '@short-video/contract/gifts';
import type { Context } from '../../context';
import { runTransaction } from '../../infra/database/database';
import { assertSameRequest, hashRequest } from '../../infra/idempotency';
import { requireVisibleVideo } from '../access/access.repository';
import { createTransfer, splitPayment } from '../ledger/ledger.service';
import { emitStreamGift, recordStreamGift } from '../live/live-gifts.service';
import { createNotification } from '../notifications/notifications.service';
import { assertEligible, getRestriction } from '../wallet/eligibility';
import { getOwnWallet, requireWalletOwner } from '../wallet/wallet.repository';
import { GIFT_CATALOGUE } from './gift-catalogue';
import { findGiftSend, insertGiftSend } from './gifts.repository';

interface GiftRequest {
  viewerId: string;
  body: NewGiftSend;
}

/** The ledger checks the balance last, so that nobody buys coins for a gift that would be refused. */
async function assertGiftAllowed(context: Context, { viewerId, body: { toId, videoId } }: GiftRequest): Promise<void> {
  if (toId === viewerId) throw new ApiError('self_not_allowed', `toId=${toId} is the caller`);
  assertEligible(context, await getOwnWallet(context, viewerId), 'sending a gift');

  const recipient = await requireWalletOwner(context, { viewerId, userId: toId });
  if (!recipient.giftsOn || getRestriction(context, recipient)) {
    throw new ApiError('recipient_unavailable', `toId=${toId} does not accept gifts`);
  }
  if (videoId && (await requireVisibleVideo(context, { viewerId, videoId })).authorId !== toId) {
    throw new ApiError('validation_failed', `videoId=${videoId} is not a video of toId=${toId}`);
  }
}

/** Idempotent. */
export async function sendGift(context: Context, request: GiftRequest): Promise<GiftSend> {
  const { viewerId: fromId, body } = request;
  const { id, giftId, toId, streamId = null, videoId } = body;
  const gift = GIFT_CATALOGUE[giftId];
  const requestHash = hashRequest(fromId, body);
  const existingSend = await findGiftSend(context, id);
  if (existingSend) {
    assertSameRequest(existingSend, requestHash);
    return { ...existingSend, giftId, createdAt: existingSend.createdAt.toISOString() };
  }
  await assertGiftAllowed(context, request);

  const payment = { fromId, toId, coins: gift.coinCost };
  const giftSend = { ...payment, id, giftId, streamId, createdAt: context.clock.now() };
  const isInserted = await runTransaction(context, async (transaction) => {
    if (!(await insertGiftSend(transaction, { ...giftSend, requestHash }))) return false;
    // A host sees the gift in the room, and needs no notification.
    if (streamId) {
      await recordStreamGift(transaction, { ...payment, streamId });
    } else {
      const notification = { actorId: fromId, recipientId: toId, videoId: videoId ?? undefined, detail: gift.name };
      await createNotification(transaction, { type: 'gift', ...notification });
    }
    await createTransfer(transaction, { kind: 'gift', referenceId: id, entries: splitPayment(payment) });
    return true;
  });
  // A concurrent request has inserted this id, so this request is a repeat.
  if (!isInserted) return sendGift(context, request);

  if (streamId) await emitStreamGift(context, { id, streamId, gift, fromId });
  return { ...giftSend, createdAt: giftSend.createdAt.toISOString() };
}
