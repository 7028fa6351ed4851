import type { Session } from '@short-video/contract/auth';
import { createContext } from 'react';
import { ME_QUERY_KEY, queryClient } from '../query-client';

const STORAGE_KEY = 'sessionToken';

export const IsAdminContext = createContext(false);

export function getSessionToken(): string | null {
  return localStorage.getItem(STORAGE_KEY);
}

export function startSession({ sessionToken, user }: Session): void {
  localStorage.setItem(STORAGE_KEY, sessionToken);
  queryClient.setQueryData(ME_QUERY_KEY, user);
}

/** Reloads the page, so that no response stays in memory. */
export function endSession(): void {
  localStorage.removeItem(STORAGE_KEY);
  location.reload();
}
