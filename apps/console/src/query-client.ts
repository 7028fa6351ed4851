import { notifications } from '@mantine/notifications';
import { isTransientError } from '@short-video/client/http';
import { hasErrorCode } from '@short-video/contract/errors';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { getErrorMessage } from './ui/error-messages';

export const ME_QUERY_KEY = ['me'];

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: { successMessage?: string; hasInlineError?: boolean };
  }
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: (failureCount, error) => failureCount < 1 && isTransientError(error) },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError: (error) => {
      if (hasErrorCode(error, 'role_required')) void queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY });
    },
  }),
  mutationCache: new MutationCache({
    onSuccess: (_data, _variables, _result, { meta }) => {
      if (meta?.successMessage) notifications.show({ message: meta.successMessage });
    },
    onError: (error, _variables, _result, { meta }) => {
      if (!meta?.hasInlineError) notifications.show({ color: 'danger', message: getErrorMessage(error) });
    },
    // One action can change the queue, a user and the audit log, and a refused one means that the page is stale.
    onSettled: () => void queryClient.invalidateQueries(),
  }),
});
