import type { ReactNode } from 'react';
import { CallGuard } from '../../features/calls/CallGuard';
import { GoLiveScreen } from '../../features/live/GoLiveScreen';

export default function GoLiveRoute(): ReactNode {
  return (
    <CallGuard message="End your call to go LIVE.">
      <GoLiveScreen />
    </CallGuard>
  );
}
