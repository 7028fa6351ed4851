import { hasErrorCode } from '@short-video/contract/errors';
import type { Page } from '@short-video/contract/pagination';
import { hashKey, type InfiniteData, type QueryClient, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { readCacheEntry, writeCacheEntry } from '../../storage/cache-entries';
import { type LocalDatabase, useLocalDatabase } from '../../storage/local-database';

/** The schema of a paged query's data, which keeps only its first page. */
export function createFirstPageSchema<Item>(pageSchema: z.ZodType<Page<Item>>): z.ZodType<InfiniteData<Page<Item>>> {
  return z
    .object({ pages: z.tuple([pageSchema], z.unknown()) })
    .transform(({ pages }) => ({ pages: [pages[0]], pageParams: [undefined] }));
}

/** Stores the query's data whenever `data` changes, and shows the stored copy until the server responds. */
export function usePersistedQuery(queryKey: QueryKey, data: unknown, schema: z.ZodType): void {
  const queryClient = useQueryClient();
  const database = useLocalDatabase();
  const cacheKey = hashKey(queryKey);

  const restoreData = useEffectEvent(async () => {
    const storedData = await readCacheEntry(database, cacheKey, schema);
    const state = queryClient.getQueryState(queryKey);
    if (storedData && state?.data === undefined && !hasErrorCode(state?.error, 'not_found')) {
      queryClient.setQueryData(queryKey, storedData, { updatedAt: 0 });
    }
  });
  const storeData = useEffectEvent(() =>
    writeCacheEntry(database, cacheKey, schema.safeParse(queryClient.getQueryData(queryKey)).data ?? null),
  );
  useEffect(() => void (data === undefined ? restoreData() : storeData()), [cacheKey, data]);
}

export async function clearPersistedQuery(
  queryClient: QueryClient,
  database: LocalDatabase,
  queryKey: QueryKey,
): Promise<void> {
  await writeCacheEntry(database, hashKey(queryKey), null);
  await queryClient.resetQueries({ queryKey });
}
