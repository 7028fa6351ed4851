import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useDependencies } from '../../dependencies/app-dependencies';
import { removeCachedItems } from '../../queries/cache-updates';
import type { MenuAction } from '../../ui/ActionMenu';
import { showToast } from '../../ui/Toast';

/** The feed controls in the menu of another user's video. */
export function useFeedMenuActions(videoId: string): MenuAction[] {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const dismissal = useMutation({
    mutationFn: () => api.dismissVideo(videoId),
    onSuccess: () => {
      removeCachedItems(queryClient, (item) => item.id === videoId);
      showToast('We’ll show you fewer videos like this');
    },
  });
  return [
    { label: 'Not interested', icon: 'heart-dislike-outline', onPress: dismissal.mutate },
    {
      label: 'Why this video',
      icon: 'help-circle-outline',
      onPress: () => router.push({ pathname: '/sheets/why-this-video', params: { videoId } }),
    },
  ];
}
