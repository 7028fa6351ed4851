import type { RoomState } from '@short-video/client/rooms/room-events';
import { battleUpdateEvent } from '@short-video/contract/battles';
import { liveServerEvents } from '@short-video/contract/live-activity';
import { liveViewerUpdateEvent } from '@short-video/contract/live-viewers';
import { roomServerEvents } from '@short-video/contract/rooms';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRealtimeEvent } from '../../realtime/use-realtime-event';
import { useMe } from '../../session/MeProvider';
import { selectLaterBattle } from '../battles/battle-state';
import { liveQueryKeys, storeStreamChange, updateCachedStream } from './live-queries';

/** Applies the events of the room to the cached stream, and fetches what was missed before each join. */
export function useStreamEvents(streamId: string, roomState: RoomState): void {
  const queryClient = useQueryClient();
  const me = useMe();

  useRealtimeEvent(roomServerEvents.viewerCount, ({ roomId, viewerCount }) =>
    updateCachedStream(queryClient, roomId, () => ({ viewerCount })),
  );
  useRealtimeEvent(liveServerEvents.activity, (activity) =>
    // The batches of two servers can arrive out of order.
    updateCachedStream(queryClient, activity.streamId, ({ likes }) => ({ likes: Math.max(likes, activity.likes) })),
  );
  useRealtimeEvent(liveViewerUpdateEvent, ({ user, guestState, isMuted, ...event }) => {
    if (user.id === me.id) storeStreamChange(queryClient, event.streamId, () => ({ guestState, isMuted }));
    else void queryClient.invalidateQueries({ queryKey: liveQueryKeys.viewers(event.streamId) });
  });
  useRealtimeEvent(battleUpdateEvent, (battle) => {
    if (![battle.streamAId, battle.streamBId].includes(streamId)) return;
    storeStreamChange(queryClient, streamId, (stream) => ({ battle: selectLaterBattle(stream.battle, battle) }));
  });

  useEffect(() => {
    if (roomState === 'connecting' || roomState === 'reconnecting') return;
    void queryClient.invalidateQueries({ queryKey: liveQueryKeys.stream(streamId) });
    if (roomState !== 'connected') void queryClient.invalidateQueries({ queryKey: liveQueryKeys.list });
  }, [queryClient, streamId, roomState]);
}
