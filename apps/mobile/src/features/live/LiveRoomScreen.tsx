import type { ClosedRoomState } from '@short-video/client/rooms/room-events';
import { hasErrorCode } from '@short-video/contract/errors';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useMe } from '../../session/MeProvider';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { ClosedRoom } from './ClosedRoom';
import { useLiveStreamQuery } from './live-queries';
import { LiveRoom } from './LiveRoom';

export function LiveRoomScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  const query = useLiveStreamQuery(id);
  const [closedState, setClosedState] = useState<ClosedRoomState>();
  const stream = query.data;

  if (!stream || hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen title="LIVE">
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (stream.status === 'ended' || closedState === 'ended') {
    return stream.hostId === me.id ? (
      <Redirect href={`/live/${id}/summary`} />
    ) : (
      <ClosedRoom stream={stream} state="ended" />
    );
  }
  if (closedState) return <ClosedRoom stream={stream} state={closedState} onRetry={() => setClosedState(undefined)} />;
  return <LiveRoom stream={stream} onClosed={setClosedState} />;
}
