import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useCallState } from './call-state';

/**
 * Shows `message` in place of a screen that opens during a call, until the call ends. iOS has one audio session per app,
 * so the screen would end the call's audio. A screen that was open before the call stays mounted, and keeps its state.
 */
export function CallGuard({ message, children }: PropsWithChildren<{ message: string }>): ReactNode {
  const { isInCall } = useCallState();
  const [isBlocked, setIsBlocked] = useState(isInCall);
  if (isBlocked && !isInCall) setIsBlocked(false);

  if (!isBlocked) return children;
  return (
    <Screen>
      <EmptyState icon="call-outline" title="You’re on a call" message={message} />
    </Screen>
  );
}
