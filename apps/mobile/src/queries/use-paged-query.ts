import type { Page } from '@short-video/contract/pagination';
import {
  type InfiniteData,
  type keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface PagedSource<Item> {
  queryKey: QueryKey;
  fetchPage: (query: { cursor?: string }) => Promise<Page<Item>>;
  enabled?: boolean;
  staleTime?: number;
  placeholderData?: typeof keepPreviousData;
}

/** `data` holds the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>({ fetchPage, ...options }: PagedSource<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });
}

export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}
