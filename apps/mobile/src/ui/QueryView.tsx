import { hasErrorCode } from '@short-video/contract/errors';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../errors/error-messages';
import { EmptyState } from './EmptyState';
import { Spinner } from './Placeholders';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; isPaused: boolean; refetch: () => unknown };
  placeholder?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of a query, or its loading, offline, unavailable or error state. */
export function QueryView<Data>({ query, placeholder = <Spinner />, children }: QueryViewProps<Data>): ReactNode {
  // Checked before the data, so that a cached copy of withdrawn content is not shown.
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title="This isn’t available"
        message="It may be private, or it may have been removed."
      />
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="No connection"
        message="This will load when you’re back online."
      />
    );
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Couldn’t load this"
        message={getErrorMessage(query.error)}
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  return placeholder;
}
