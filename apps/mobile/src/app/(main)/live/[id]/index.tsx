import type { ReactNode } from 'react';
import { CallGuard } from '../../../../features/calls/CallGuard';
import { LiveRoomScreen } from '../../../../features/live/LiveRoomScreen';

export default function LiveRoomRoute(): ReactNode {
  return (
    <CallGuard message="End your call to join this LIVE.">
      <LiveRoomScreen />
    </CallGuard>
  );
}
