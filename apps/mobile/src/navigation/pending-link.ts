/** A shared link that arrives while no one is signed in opens after the sign-in. */
import { router } from 'expo-router';
import { sessionStore } from '../session/session-store';

const SHARED_PATH_PATTERN = /\/(?:videos|users)\/[\w-]+/;

let pendingPath: string | undefined;

/** `path` is the whole URL, and is returned unchanged. An `initial` link arrives before the session is restored. */
export function recordIncomingLink({ path, initial }: { path: string; initial: boolean }): string {
  const sharedPath = SHARED_PATH_PATTERN.exec(path)?.[0];
  if (sharedPath && (initial || !sessionStore.session)) pendingPath = sharedPath;
  return path;
}

export function clearPendingLink(): void {
  pendingPath = undefined;
}

export function openPendingLink(): void {
  if (pendingPath) router.push(pendingPath);
  clearPendingLink();
}
