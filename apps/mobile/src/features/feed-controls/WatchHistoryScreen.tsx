import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Button } from '../../ui/Button';
import { confirmAction } from '../../ui/confirm-action';
import { Screen } from '../../ui/Screen';
import { VideoGrid } from '../videos/VideoGrid';

const QUERY_KEY = ['watch-history'];

export function WatchHistoryScreen(): ReactNode {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const clearing = useMutation({
    mutationFn: api.clearWatchHistory,
    onSuccess: () => queryClient.resetQueries({ queryKey: QUERY_KEY }),
  });
  const confirmClear = (): void =>
    confirmAction({ title: 'Clear your watch history?', confirmLabel: 'Clear', onConfirm: clearing.mutate });

  return (
    <Screen title="Watch history" headerRight={<Button label="Clear" variant="plain" onPress={confirmClear} />}>
      <VideoGrid
        source={{ queryKey: QUERY_KEY, fetchPage: api.listWatchHistory, staleTime: 0 }}
        emptyState={{
          icon: 'time-outline',
          title: 'No history',
          message: 'Videos you watch show up here. Only you can see them.',
        }}
      />
    </Screen>
  );
}
