import type { Video } from '@short-video/contract/videos';
import { router, useIsFocused } from 'expo-router';
import { useDependencies } from '../../dependencies/app-dependencies';
import type { PagedSource } from '../../queries/use-paged-query';
import { useMe } from '../../session/MeProvider';
import type { EmptyStateProps } from '../../ui/EmptyState';
import { useUserVideosSource } from '../videos/video-queries';

export const GRID_TABS = [
  { value: 'posted', label: 'Posted', icon: 'grid-outline' },
  { value: 'saved', label: 'Saved', icon: 'bookmark-outline' },
  { value: 'liked', label: 'Liked', icon: 'heart-outline' },
] as const;
export type GridName = (typeof GRID_TABS)[number]['value'];

export const GRID_EMPTY_STATES: Record<GridName, EmptyStateProps> = {
  posted: {
    icon: 'videocam-outline',
    title: 'Share your first video',
    action: { label: 'Create a video', onPress: () => router.push('/create') },
  },
  saved: { icon: 'bookmark-outline', title: 'Videos you save show up here', message: 'Only you can see them.' },
  liked: { icon: 'heart-outline', title: 'Videos you like show up here', message: 'Only you can see them.' },
};

export function useGridSource(gridName: GridName): PagedSource<Video> {
  const { api } = useDependencies();
  const isFocused = useIsFocused();
  const postedSource = useUserVideosSource(useMe().id);
  const sources = {
    posted: postedSource,
    saved: { queryKey: ['saved-videos'], fetchPage: api.listSavedVideos },
    liked: { queryKey: ['liked-videos'], fetchPage: api.listLikedVideos },
  };
  // Views, likes and saves happen on other screens, so a grid refetches each time it returns to view.
  return { ...sources[gridName], enabled: isFocused, staleTime: 0 };
}
