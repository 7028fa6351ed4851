/** Server data that is kept for a cold start and for offline use. Signing out deletes all of it. */
import type { z } from 'zod';
import type { LocalDatabase } from './local-database';

/** Returns null for an absent entry, and for one that an earlier version of the app wrote in another shape. */
export async function readCacheEntry<Value>(
  database: LocalDatabase,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const [row] = await database.getAllAsync<{ json: string }>('select json from cache_entries where key = ?', [key]);
  return row ? (schema.safeParse(JSON.parse(row.json)).data ?? null) : null;
}

export async function writeCacheEntry(database: LocalDatabase, key: string, value: unknown): Promise<void> {
  await database.runAsync('insert or replace into cache_entries values (?, ?)', [key, JSON.stringify(value)]);
}

export function clearCacheEntries(database: LocalDatabase): Promise<void> {
  return database.execAsync('delete from cache_entries');
}
