import type { LiveStream, LiveStreamDetail } from '@short-video/contract/live';
import { MAX_PAGE_SIZE } from '@short-video/contract/pagination';
import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import { type PagedQuery, usePagedQuery } from '../../queries/use-paged-query';
import { useServerConfig } from '../../session/use-server-config';

export const liveQueryKeys = {
  list: ['live-streams'],
  /** Also the prefix of the next three. */
  stream: (streamId: string) => ['live-stream', streamId],
  comments: (streamId: string) => ['live-stream', streamId, 'comments'],
  viewers: (streamId: string) => ['live-stream', streamId, 'viewers'],
  guests: (streamId: string) => ['live-stream', streamId, 'viewers', 'guests'],
  summary: (streamId: string) => ['stream-summary', streamId],
};

/** One list serves Home, Discover and every avatar. */
export function useLiveStreamsQuery(options?: { staleTime: number }): PagedQuery<LiveStream> {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: liveQueryKeys.list,
    fetchPage: (query) => api.listLiveStreams({ ...query, limit: MAX_PAGE_SIZE }),
    enabled: useServerConfig()?.features.rooms !== false,
    ...options,
  });
}

export function useLiveStreamQuery(streamId: string): UseQueryResult<LiveStreamDetail> {
  const { api } = useDependencies();
  // Only the events of an open room keep it current, so it is not kept after its screen closes.
  return useQuery({ queryKey: liveQueryKeys.stream(streamId), queryFn: () => api.getLiveStream(streamId), gcTime: 0 });
}

export function updateCachedStream(
  queryClient: QueryClient,
  streamId: string,
  getChanges: (stream: LiveStreamDetail) => Partial<LiveStreamDetail>,
): void {
  queryClient.setQueryData<LiveStreamDetail>(
    liveQueryKeys.stream(streamId),
    (stream) => stream && { ...stream, ...getChanges(stream) },
  );
}

/** For a change that no later event repeats. A response that is in flight may be older, so its request is replaced. */
export function storeStreamChange(...parameters: Parameters<typeof updateCachedStream>): void {
  const [queryClient, streamId] = parameters;
  updateCachedStream(...parameters);
  void queryClient.refetchQueries({ queryKey: liveQueryKeys.stream(streamId), exact: true, fetchStatus: 'fetching' });
}
