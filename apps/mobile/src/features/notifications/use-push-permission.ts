import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import type { PushPermission } from '../../dependencies/push';
import { useServerConfig } from '../../session/use-server-config';

const PERMISSION_QUERY_KEY = ['push-permission'];

/** `permission` is undefined while it is unknown, and when the server sends no push. */
export function usePushPermission(): { permission: PushPermission | undefined; requestPermission: () => void } {
  const { push } = useDependencies();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: push.getPermission,
    enabled: useServerConfig()?.features.push === true,
    networkMode: 'always',
    // It is read again when the user returns from the system settings.
    staleTime: 0,
  });
  const { mutate } = useMutation({
    mutationFn: push.requestPermission,
    onSuccess: (answer) => queryClient.setQueryData(PERMISSION_QUERY_KEY, answer),
  });
  return { permission, requestPermission: mutate };
}

/** Shows the system prompt, unless the user has answered it before. */
export function usePushPrompt(): void {
  const { permission, requestPermission } = usePushPermission();
  useEffect(() => {
    if (permission === 'undetermined') requestPermission();
  }, [permission, requestPermission]);
}
