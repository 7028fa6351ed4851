import { MAX_PAGE_SIZE } from '@short-video/contract/pagination';
import { MAX_ACTIVE_STORY_COUNT, type Story, type StoryAuthor } from '@short-video/contract/stories';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';

/** Stories appear and expire while a screen stays mounted. */
const REFETCH_INTERVAL_MS = 60_000;

export const storyQueryKeys = {
  /** The prefix of the other keys. */
  all: ['stories'],
  authors: ['stories', 'authors'],
  mine: ['stories', 'mine'],
  byUser: (userId: string | undefined) => ['stories', 'user', userId],
  viewers: (storyId: string) => ['stories', 'viewers', storyId],
};

export function useStoryAuthorsQuery(): UseQueryResult<StoryAuthor[]> {
  const { api } = useDependencies();
  return useQuery({
    queryKey: storyQueryKeys.authors,
    queryFn: async () => (await api.listStoryAuthors({ limit: MAX_PAGE_SIZE })).items,
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: useIsScreenVisible(),
  });
}

export function useUserStoriesQuery(userId: string | undefined): UseQueryResult<Story[]> {
  const { api } = useDependencies();
  return useQuery({
    queryKey: storyQueryKeys.byUser(userId),
    queryFn: userId
      ? async () => (await api.listUserStories(userId, { limit: MAX_ACTIVE_STORY_COUNT })).items
      : skipToken,
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: useIsScreenVisible(),
  });
}
