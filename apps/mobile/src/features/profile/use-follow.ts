import type { FollowState, UserSummary } from '@short-video/contract/users';
import { type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import { updateCachedUser } from '../../queries/cache-updates';
import { ME_QUERY_KEY } from '../../session/MeProvider';
import { liveQueryKeys } from '../live/live-queries';
import { storyQueryKeys } from '../stories/story-queries';
import { videoQueryKeys } from '../videos/video-queries';
import { getProfileQueryKey } from './use-profile-query';

function setFollowState(queryClient: QueryClient, userId: string, followState: FollowState): void {
  updateCachedUser(queryClient, userId, (user) => {
    const delta = Number(followState === 'following') - Number(user.followState === 'following');
    return {
      ...user,
      followState,
      ...(user.counts && { counts: { ...user.counts, followers: user.counts.followers + delta } }),
      ...('followerCount' in user && { followerCount: Number(user.followerCount) + delta }),
    };
  });
}

/** Returns a function that follows the user, or withdraws the follow or the request. */
export function useToggleFollow(user: UserSummary): () => void {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    scope: { id: `follow:${user.id}` },
    mutationFn: async (previousState: FollowState): Promise<FollowState> => {
      if (previousState === 'none') return (await api.followUser(user.id)).followState;
      await api.unfollowUser(user.id);
      return 'none';
    },
    onMutate: (previousState) => setFollowState(queryClient, user.id, previousState === 'none' ? 'following' : 'none'),
    onError: (_error, previousState) => setFollowState(queryClient, user.id, previousState),
    onSuccess: (followState) => {
      setFollowState(queryClient, user.id, followState);
      for (const queryKey of [
        ME_QUERY_KEY,
        getProfileQueryKey(user.id),
        videoQueryKeys.feed('following'),
        videoQueryKeys.byUser(user.id),
        storyQueryKeys.all,
        liveQueryKeys.list,
      ]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
  return () => mutate(user.followState);
}
