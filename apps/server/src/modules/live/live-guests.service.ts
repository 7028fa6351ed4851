import { ApiError } from '@short-video/contract/errors';
import { type GuestState, MAX_GUEST_COUNT } from '@short-video/contract/live-viewers';
import type { Context } from '../../context';
import { acquireLock, runTransaction } from '../../infra/database/database';
import { assertAdult } from '../access/age';
import { emitFeedRemovals } from '../rooms/feed-events';
import { lockParticipants, updateParticipant } from '../rooms/participants.repository';
import { closeFeeds } from '../rooms/sfu-handles.service';
import { getUser } from '../users/users.repository';
import { requireOwnStream, requireWatchableStream, type StreamRow } from './live-streams.repository';
import { deleteGuest, type LiveViewerParams, requireViewer, upsertGuest } from './live-viewers.repository';
import { emitViewerUpdate } from './live-viewers.service';

type GuestChange = LiveViewerParams & { state: Exclude<GuestState, 'none'> };

/** Admits the host, and the viewer whom the call concerns. */
function requireGuestAccess(context: Context, params: LiveViewerParams): Promise<StreamRow> {
  return params.userId === params.viewerId
    ? requireWatchableStream(context, params)
    : requireOwnStream(context, params);
}

/** A teen can be invited but cannot accept. Refusing the invitation would tell the host the viewer's age band. */
async function assertEligibleGuest(
  transaction: Context,
  { viewerId, streamId, userId }: LiveViewerParams,
): Promise<void> {
  if (userId === viewerId) assertAdult(transaction, await getUser(transaction, userId), 'being a guest');

  const [participant] = await lockParticipants(transaction, { roomId: streamId, userId });
  if (!participant) {
    throw new ApiError('guest_unavailable', `userId=${userId} is not watching streamId=${streamId}`);
  }
}

function isAllowedChange({ viewerId, userId, state }: GuestChange, currentState: GuestState): boolean {
  const isOwnChange = viewerId === userId;
  if (state === 'invited') return !isOwnChange && currentState !== 'accepted';
  return isOwnChange && currentState === (state === 'accepted' ? 'invited' : 'none');
}

/** Idempotent. Approving a request is an invitation too, so only the viewer's own acceptance lets them publish. */
export async function setGuestState(context: Context, change: GuestChange): Promise<void> {
  const { streamId, userId, state } = change;
  const { hostId } = await runTransaction(context, async (transaction) => {
    await acquireLock(transaction, `live-guests:${streamId}`);
    const stream = await requireGuestAccess(transaction, change);
    const { guestState, isMuted } = await requireViewer(transaction, change);
    if (guestState === state) return stream;

    await assertEligibleGuest(transaction, change);
    if (!isAllowedChange(change, guestState)) {
      throw new ApiError('invalid_state', `the caller cannot change guestState=${guestState} to state=${state}`);
    }
    if (state === 'requested' && isMuted)
      throw new ApiError('viewer_muted', `the caller is muted in streamId=${streamId}`);
    if (state !== 'requested' && stream.guestIds.length >= MAX_GUEST_COUNT) {
      throw new ApiError('guest_limit_reached', `streamId=${streamId} has guestCount=${MAX_GUEST_COUNT}`);
    }

    await upsertGuest(transaction, change, state);
    await updateParticipant(transaction, { roomId: streamId, userId }, { canPublish: state === 'accepted' });
    return stream;
  });
  await emitViewerUpdate(context, { streamId, hostId, userId });
}

/** The user stays in the room as a viewer. */
export async function removeGuest(context: Context, params: LiveViewerParams): Promise<void> {
  const { streamId, userId } = params;
  const { hostId } = await requireGuestAccess(context, params);
  await requireViewer(context, params);
  const closedFeeds = await runTransaction(context, async (transaction) => {
    await updateParticipant(transaction, { roomId: streamId, userId }, { canPublish: false });
    await deleteGuest(transaction, params);
    return closeFeeds(transaction, { roomId: streamId, userId });
  });
  await emitViewerUpdate(context, { streamId, hostId, userId });
  emitFeedRemovals(context, closedFeeds);
}
