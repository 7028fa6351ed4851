import { useSnapshot } from 'valtio';
import { sessionStore } from '../../session/session-store';
import { useServerConfig } from '../../session/use-server-config';

/** The origin of shared links. After a cold start offline, it is the address that the phone signed in at. */
export function usePublicUrl(): string {
  const { serverUrl } = useSnapshot(sessionStore);
  return useServerConfig()?.publicUrl ?? serverUrl;
}
