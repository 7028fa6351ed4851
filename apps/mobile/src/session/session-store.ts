import type { User } from '@short-video/contract/users';
import { proxy, ref } from 'valtio';

export interface StoredSession {
  sessionToken: string;
  /** As of the sign-in or the launch. `useMe` has the current value. */
  user: User;
}

export const sessionStore = proxy<{ serverUrl: string; session: ReturnType<typeof ref<StoredSession>> | null }>({
  serverUrl: '',
  session: null,
});

export function startSession({ sessionToken, user }: StoredSession): void {
  sessionStore.session = ref({ sessionToken, user });
}

export function endSession(): void {
  sessionStore.session = null;
}
