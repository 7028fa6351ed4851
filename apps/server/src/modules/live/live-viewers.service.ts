import { type LiveViewer, liveViewerUpdateEvent } from '@short-video/contract/live-viewers';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { Context } from '../../context';
import { mapPage } from '../../infra/database/pagination';
import { emitEvent } from '../../infra/realtime/realtime-server';
import { removeParticipant } from '../rooms/participants.service';
import { getParticipantChannel } from '../rooms/room-channels';
import { requireOwnStream, type StreamParams } from './live-streams.repository';
import {
  fetchCurrentViewers,
  fetchGuests,
  type LiveViewerParams,
  requireViewer,
  updateViewer,
} from './live-viewers.repository';
import { toLiveViewer } from './live.mappers';

type ViewerListParams = StreamParams & { query: PageQuery };

export async function emitViewerUpdate(
  context: Context,
  { streamId, hostId, userId }: { streamId: string; hostId: string; userId: string },
): Promise<void> {
  const viewer = toLiveViewer(context, await requireViewer(context, { viewerId: userId, streamId, userId }));
  const channels = [hostId, userId].map((id) => getParticipantChannel({ roomId: streamId, userId: id }));
  emitEvent(context, channels, liveViewerUpdateEvent, { streamId, ...viewer });
}

export async function listLiveViewers(context: Context, params: ViewerListParams): Promise<Page<LiveViewer>> {
  await requireOwnStream(context, params);
  return mapPage(await fetchCurrentViewers(context, params), (row) => toLiveViewer(context, row));
}

export async function listLiveGuests(context: Context, params: ViewerListParams): Promise<Page<LiveViewer>> {
  await requireOwnStream(context, params);
  return mapPage(await fetchGuests(context, params), (row) => toLiveViewer(context, row));
}

/** A muted viewer cannot comment, cheer or ask to be a guest. */
export async function setViewerMuted(context: Context, params: LiveViewerParams, isMuted: boolean): Promise<void> {
  const { hostId } = await requireOwnStream(context, params);
  await requireViewer(context, params);
  await updateViewer(context, params, { isMuted });
  await emitViewerUpdate(context, { ...params, hostId });
}

export async function banViewer(context: Context, params: LiveViewerParams): Promise<void> {
  await requireOwnStream(context, params);
  await requireViewer(context, params);
  await updateViewer(context, params, { isBanned: true });
  await removeParticipant(context, { roomId: params.streamId, userId: params.userId });
}
