/** A video or a user can be in many cached responses. These functions change every copy. */
import type { Profile, UserSummary } from '@short-video/contract/users';
import type { Video } from '@short-video/contract/videos';
import type { QueryClient } from '@tanstack/react-query';

type JsonObject = Record<string, unknown>;
type CachedUser = UserSummary & Partial<Pick<Profile, 'counts'>>;

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Applies `transform` to every node, children first. An unchanged node keeps its identity. */
function mapDeep(node: unknown, transform: (node: unknown) => unknown): unknown {
  if (typeof node !== 'object' || node === null) return node;
  const entries = Object.entries(node).map(([key, child]) => [key, mapDeep(child, transform)] as const);
  if (entries.every(([key, child]) => child === (node as JsonObject)[key])) return transform(node);
  return transform(Array.isArray(node) ? entries.map(([, child]) => child) : Object.fromEntries(entries));
}

function transformCache(queryClient: QueryClient, transform: (node: unknown) => unknown): void {
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    const data = mapDeep(state.data, transform);
    // The time is kept, so that a local change does not make a stale response fresh.
    if (data !== state.data)
      queryClient.setQueryData(queryKey, data, { updatedAt: state.isInvalidated ? 0 : state.dataUpdatedAt });
  }
}

export function updateCachedVideo(queryClient: QueryClient, videoId: string, update: (video: Video) => Video): void {
  transformCache(queryClient, (node) =>
    isJsonObject(node) && node.id === videoId && 'isSaved' in node ? update(node as Video) : node,
  );
}

export function updateCachedUser(
  queryClient: QueryClient,
  userId: string,
  update: (user: CachedUser) => CachedUser,
): void {
  transformCache(queryClient, (node) =>
    isJsonObject(node) && node.id === userId && 'followState' in node ? update(node as CachedUser) : node,
  );
}

/** Removes the matching items from every cached list. */
export function removeCachedItems(queryClient: QueryClient, isRemoved: (item: JsonObject) => boolean): void {
  transformCache(queryClient, (node) => {
    if (!Array.isArray(node)) return node;
    const keptItems: unknown[] = node.filter((item) => !(isJsonObject(item) && isRemoved(item)));
    return keptItems.length === node.length ? (node as unknown[]) : keptItems;
  });
}
