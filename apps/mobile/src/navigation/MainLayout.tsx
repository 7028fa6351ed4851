import { type ReactNode, useEffect } from 'react';
import { useSnapshot } from 'valtio';
import { useDependencies } from '../dependencies/app-dependencies';
import { useBlockEvents } from '../features/blocks/hide-user';
import { CallsProvider } from '../features/calls/CallsProvider';
import { MessagingProvider } from '../features/messaging/MessagingProvider';
import { DraftsProvider } from '../features/post/DraftsProvider';
import { MeProvider } from '../session/MeProvider';
import { sessionStore } from '../session/session-store';
import { MainStack } from './MainStack';
import { openPendingLink } from './pending-link';

/** The layout of every signed-in screen. */
export function MainLayout(): ReactNode {
  const { realtime } = useDependencies();
  const { session } = useSnapshot(sessionStore);
  useBlockEvents();
  useEffect(() => openPendingLink(), []);
  useEffect(() => {
    if (session) realtime.connect();
    return realtime.disconnect;
  }, [realtime, session]);

  if (!session) return null;
  return (
    <MeProvider initialUser={session.user}>
      <DraftsProvider>
        <MessagingProvider>
          <CallsProvider>
            <MainStack />
          </CallsProvider>
        </MessagingProvider>
      </DraftsProvider>
    </MeProvider>
  );
}
