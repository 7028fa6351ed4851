import NetInfo from '@react-native-community/netinfo';
import { isTransientError } from '@short-video/client/http';
import { focusManager, MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { showErrorToast } from '../ui/Toast';

const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 1;

declare module '@tanstack/react-query' {
  interface Register {
    /** A failed mutation shows a toast, unless its screen shows the error itself. */
    mutationMeta: { hasInlineError?: boolean };
  }
}

export function createQueryClient(): QueryClient {
  // The default reachability check calls a third-party host, and fails on a network with only the community's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state !== 'background'));
    return () => subscription.remove();
  });

  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // Offline, a mutation fails with a notice instead of waiting unseen.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.hasInlineError) showErrorToast(error);
      },
    }),
  });
}
