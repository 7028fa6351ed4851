import type { User } from '@short-video/contract/users';
import { proxy, ref } from 'valtio';

export interface StoredSession {
  sessionToken: string;
  /** As of the sign-in or the launch. `useMe` has the current value. */
  user: User;
  /** True from the sign-up until the app is closed. */
  isNewAccount?: boolean;
}

export const sessionStore = proxy<{ serverUrl: string; session: ReturnType<typeof ref<StoredSession>> | null }>({
  serverUrl: '',
  session: null,
});

export function startSession({ sessionToken, user, isNewAccount }: StoredSession): void {
  sessionStore.session = ref({ sessionToken, user, isNewAccount });
}

export function endSession(): void {
  sessionStore.session = null;
}
