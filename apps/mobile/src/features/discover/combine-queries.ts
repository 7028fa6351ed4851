import type { PagedQuery } from '../../queries/use-paged-query';

/** One query for QueryView, so that a screen of several lists appears at once. `data` holds the items of all. */
export function combineQueries(queries: PagedQuery<unknown>[]) {
  const isLoaded = queries.every((query) => query.data !== undefined);
  return {
    data: isLoaded ? queries.flatMap((query) => query.data) : undefined,
    error: queries.find((query) => query.error)?.error ?? null,
    isPaused: queries.some((query) => query.isPaused),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

export function hasItems(query: PagedQuery<unknown>): boolean {
  return Boolean(query.data?.length);
}
