import type { ServerConfig } from '@short-video/contract/server-config';
import { useQuery } from '@tanstack/react-query';
import { useSnapshot } from 'valtio';
import { useDependencies } from '../dependencies/app-dependencies';
import { sessionStore } from './session-store';

const STALE_TIME_MS = 10 * 60_000;

/** Undefined until the server has responded. */
export function useServerConfig(): ServerConfig | undefined {
  const { api } = useDependencies();
  const { serverUrl } = useSnapshot(sessionStore);
  return useQuery({ queryKey: ['server-config', serverUrl], queryFn: api.getServerConfig, staleTime: STALE_TIME_MS })
    .data;
}
