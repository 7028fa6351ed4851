import { QueryClientProvider } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { clearVideoCacheAsync } from 'expo-video';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useSnapshot } from 'valtio';
import { type AppDependencies, useDependencies } from '../dependencies/app-dependencies';
import { createQueryClient } from '../queries/query-client';
import { restoreSession, saveSession } from '../session/session-persistence';
import { sessionStore } from '../session/session-store';
import { clearCacheEntries } from '../storage/cache-entries';
import { type LocalDatabase, LocalDatabaseContext } from '../storage/local-database';
import { migrateLocalDatabase } from '../storage/local-migrations';
import { clearPendingLink } from './pending-link';

async function loadLocalState({
  openDatabase,
  secureStore,
  defaultServerUrl,
}: AppDependencies): Promise<LocalDatabase> {
  const database = await openDatabase();
  await migrateLocalDatabase(database);
  await restoreSession({ secureStore, database }, defaultServerUrl);
  // With a restored session, the router opens the launch link itself.
  if (sessionStore.session) clearPendingLink();
  return database;
}

async function clearMediaCaches(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), clearVideoCacheAsync()]);
}

/** Opens the local database, restores the session, and keeps every cache empty while no one is signed in. */
export function DataProvider({ children }: PropsWithChildren): ReactNode {
  const dependencies = useDependencies();
  const { session } = useSnapshot(sessionStore);
  const [queryClient] = useState(createQueryClient);
  const [database, setDatabase] = useState<LocalDatabase>();
  const [loadError, setLoadError] = useState<Error>();

  useEffect(() => {
    loadLocalState(dependencies).then(setDatabase, setLoadError);
    return () => queryClient.clear();
  }, [dependencies, queryClient]);

  useEffect(() => {
    if (!database) return;
    void saveSession(dependencies.secureStore);
    if (session) return;
    queryClient.clear();
    void clearCacheEntries(database);
    // The video cache cannot be cleared while a player exists. The next signed-out launch clears it then.
    clearMediaCaches().catch(() => undefined);
  }, [database, dependencies, queryClient, session]);

  if (loadError) throw loadError;
  if (!database) return null;
  return (
    <LocalDatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </LocalDatabaseContext>
  );
}
