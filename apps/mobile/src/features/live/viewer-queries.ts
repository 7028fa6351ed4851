import type { LiveViewer } from '@short-video/contract/live-viewers';
import { useDependencies } from '../../dependencies/app-dependencies';
import { type PagedQuery, usePagedQuery } from '../../queries/use-paged-query';
import { liveQueryKeys } from './live-queries';

export type ViewerList = 'guests' | 'viewers';

/** For the host only. */
export function useViewersQuery(streamId: string, list: ViewerList): PagedQuery<LiveViewer> {
  const { api } = useDependencies();
  const listViewers = list === 'guests' ? api.listLiveGuests : api.listLiveViewers;
  return usePagedQuery({
    queryKey: liveQueryKeys[list](streamId),
    fetchPage: (query) => listViewers(streamId, query),
    staleTime: 0,
  });
}
