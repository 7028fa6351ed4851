import type { ReactNode } from 'react';
import { CallGuard } from '../../features/calls/CallGuard';
import { CreateScreen } from '../../features/studio/CreateScreen';

export default function CreateRoute(): ReactNode {
  return (
    <CallGuard message="End your call to use the camera.">
      <CreateScreen />
    </CallGuard>
  );
}
