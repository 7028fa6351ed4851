import { type QueryKey, useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { restartFeeds } from '../feed/feed-store';

export const INTERESTS_QUERY_KEY = ['interests'];

/** A mutation that changes what the feeds hold. It reloads `queryKey` and restarts both feeds. */
export function useFeedMutation<Input = void>(
  queryKey: QueryKey,
  mutationFn: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      void restartFeeds(queryClient, ['for-you', 'following']);
      return queryClient.invalidateQueries({ queryKey });
    },
  });
}
