import type { ClosedRoomState } from '@short-video/client/rooms/room-events';
import { hasErrorCode } from '@short-video/contract/errors';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useMe } from '../../session/MeProvider';
import { QueryStatusScreen } from '../../ui/QueryStatusScreen';
import { ClosedRoom } from './ClosedRoom';
import { useLiveStreamQuery } from './live-queries';
import { LiveRoom } from './LiveRoom';

export function LiveRoomScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  const query = useLiveStreamQuery(id);
  const [closedState, setClosedState] = useState<ClosedRoomState>();
  const stream = query.data;

  if (!stream || hasErrorCode(query.error, 'not_found')) return <QueryStatusScreen title="LIVE" query={query} />;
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
