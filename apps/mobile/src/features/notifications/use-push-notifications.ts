import { targetPathSchema } from '@short-video/contract/notifications';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { sessionStore } from '../../session/session-store';
import { usePushPermission } from './use-push-permission';

const TOKEN_QUERY_KEY = ['push-token'];

/** Both steps are queries, so that a failed one is repeated when the app regains focus or its connection. */
function usePushRegistration(): void {
  const { api, push } = useDependencies();
  const queryClient = useQueryClient();
  const { data: pushToken } = useQuery({
    queryKey: TOKEN_QUERY_KEY,
    queryFn: push.getToken,
    enabled: usePushPermission().permission === 'granted',
    staleTime: Infinity,
  });
  useQuery({
    queryKey: ['push-registration', pushToken],
    queryFn: pushToken ? () => api.setPushToken(pushToken).then(() => pushToken) : skipToken,
    staleTime: Infinity,
  });
  useEffect(
    () => push.addTokenListener((newToken) => queryClient.setQueryData(TOKEN_QUERY_KEY, newToken)),
    [push, queryClient],
  );
  // The server deletes the token with the session. This covers a sign-out that does not reach the server.
  useEffect(
    () => () => {
      if (sessionStore.session === null) push.unregisterToken().catch(() => undefined);
    },
    [push],
  );
}

function openPushTarget(data: Record<string, unknown>): void {
  const targetPath = targetPathSchema.safeParse(data.targetPath).data;
  if (targetPath) router.navigate(targetPath);
}

/** Gives the server this phone's push token, and opens the target of a tapped push. */
export function usePushNotifications(): void {
  const { push } = useDependencies();
  usePushRegistration();
  useEffect(() => push.addTapListener(openPushTarget), [push]);
}
