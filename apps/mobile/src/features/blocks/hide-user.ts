import { hideUserEvent } from '@short-video/contract/blocks';
import { type Query, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { removeCachedItems } from '../../queries/cache-updates';
import { useRealtimeEvent } from '../../realtime/use-realtime-event';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Whether `resource` is the user, or has the user or their id as a property, as a video has its author. */
function refersToUser(resource: unknown, userId: string): boolean {
  return isObject(resource) && Object.values(resource).some((value) => (isObject(value) ? value.id : value) === userId);
}

/** Whether `item` is a duet or a stitch of one of the user's videos. */
function isRemixOfUser(item: Record<string, unknown>, userId: string): boolean {
  return isObject(item.remix) && refersToUser(item.remix.source, userId);
}

function isLoadedFeed({ queryKey, state }: Query): boolean {
  return queryKey[0] === 'feed' && state.data !== undefined;
}

/** A block can change any response. Feeds are left out, because a refetch would replace the video that is playing. */
export function refetchAfterBlockChange(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ predicate: (query) => !isLoadedFeed(query) });
}

/** Removes a user and their content from every loaded response, the offline feed included. */
export async function hideUser(queryClient: QueryClient, userId: string): Promise<void> {
  // A page request in progress would restore the earlier pages as they were at its start.
  await queryClient.cancelQueries({ predicate: isLoadedFeed });
  removeCachedItems(queryClient, (item) => refersToUser(item, userId) || isRemixOfUser(item, userId));
  void queryClient.resetQueries({ predicate: ({ state }) => refersToUser(state.data, userId) });
  refetchAfterBlockChange(queryClient);
}

/** Applies the blocks that are made on another device, or by the other user. */
export function useBlockEvents(): void {
  const queryClient = useQueryClient();
  useRealtimeEvent(hideUserEvent, ({ userId }) => void hideUser(queryClient, userId));
}
