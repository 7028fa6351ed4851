import { createApiClient } from '@short-video/client/api-client';
import type { Fetch } from '@short-video/client/http';
import { createRealtimeClient } from '@short-video/client/realtime-client';
import { endSession, sessionStore } from '../session/session-store';
import type { AppDependencies } from './app-dependencies';

export function createServerClients(fetch: Fetch): Pick<AppDependencies, 'api' | 'realtime'> {
  const options = {
    getServerUrl: () => sessionStore.serverUrl,
    getSessionToken: () => sessionStore.session?.sessionToken ?? null,
    onUnauthenticated: endSession,
  };
  return { api: createApiClient({ ...options, fetch }), realtime: createRealtimeClient(options) };
}
