import type { EmptyStateProps } from '../../ui/EmptyState';

export function getNoResultsState(searchText: string): EmptyStateProps {
  if (searchText === '') return { icon: 'search-outline', title: 'Type to search' };
  return { icon: 'search-outline', title: `No results for “${searchText}”`, message: 'Try fewer or different words.' };
}
