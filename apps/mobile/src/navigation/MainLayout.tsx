import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useSnapshot } from 'valtio';
import { useDependencies } from '../dependencies/app-dependencies';
import { useBlockEvents } from '../features/blocks/hide-user';
import { CallsProvider } from '../features/calls/CallsProvider';
import { MessagingProvider } from '../features/messaging/MessagingProvider';
import { DraftsProvider } from '../features/post/DraftsProvider';
import { MeProvider } from '../session/MeProvider';
import { sessionStore } from '../session/session-store';
import { colors } from '../ui/theme';

function getScreenOptions({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  if (!route.name.startsWith('sheets/')) return { headerShown: false };
  return {
    headerShown: false,
    presentation: 'containedTransparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: colors.transparent },
  };
}

/** The layout of every signed-in screen. */
export function MainLayout(): ReactNode {
  const { realtime } = useDependencies();
  const { session } = useSnapshot(sessionStore);
  useBlockEvents();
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
            <Stack screenOptions={getScreenOptions} />
          </CallsProvider>
        </MessagingProvider>
      </DraftsProvider>
    </MeProvider>
  );
}
