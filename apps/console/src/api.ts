import { createApiClient } from '@short-video/client/api-client';
import { endSession, getSessionToken } from './session/session';

export const api = createApiClient({
  fetch: (url, init) => fetch(url, init),
  getServerUrl: () => location.origin,
  getSessionToken,
  onUnauthenticated: endSession,
});
