import type { ServerEvent } from '@short-video/contract/realtime';
import type { Context } from '../../context';
import { emitEvent } from '../../infra/realtime/realtime-server';
import { getParticipantChannel, getRoomChannel } from '../rooms/room-channels';
import { listBlockingParticipants } from './live-comments.repository';

interface StreamEmission<Payload> {
  streamId: string;
  event: ServerEvent<Payload>;
  /** The users whom the event shows. */
  authorIds: string[];
  /** Returns the payload for a participant who may not see `hiddenAuthorIds`, or null to send them nothing. */
  createPayload: (hiddenAuthorIds: string[]) => NoInfer<Payload> | null;
}

/** One broadcast for the room, and a separate event for each participant with a block that concerns an author. */
export async function emitToStream<Payload>(
  context: Context,
  { streamId, event, authorIds, createPayload }: StreamEmission<Payload>,
): Promise<void> {
  const exceptedChannels: string[] = [];
  for (const { userId, hiddenAuthorIds } of await listBlockingParticipants(context, streamId, authorIds)) {
    const channel = getParticipantChannel({ roomId: streamId, userId });
    exceptedChannels.push(channel);
    const payload = createPayload(hiddenAuthorIds);
    if (payload !== null) emitEvent(context, [channel], event, payload);
  }
  const sockets = context.io.to(getRoomChannel(streamId)).except(exceptedChannels);
  sockets.emit(event.name, event.payload.parse(createPayload([])));
}
