import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { loadNextPage, type PagedQuery } from '../queries/use-paged-query';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { GridPlaceholders, RowPlaceholders, Spinner } from './Placeholders';
import { QueryView } from './QueryView';
import { useRefreshControl } from './use-refresh-control';

/** Puts the empty state of a list without a header near the middle of the screen. */
const EMPTY_HEIGHT_RATIO = 0.5;

export interface PagedListProps<Item> {
  /** Read by a screen reader. */
  label: string;
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  emptyState: EmptyStateProps;
  header?: ReactElement;
  columnCount?: number;
  estimatedItemSize?: number;
  /** Refreshes the data of the header together with the list. */
  onRefresh?: () => Promise<unknown>;
}

function ListFooter({ query }: { query: PagedQuery<unknown> }): ReactNode {
  if (query.isFetchingNextPage) return <Spinner />;
  return query.isFetchNextPageError && <Button label="Load more" variant="plain" onPress={query.fetchNextPage} />;
}

/** A list or grid with paging, pull to refresh, and loading, empty, error and offline states. */
export function PagedList<Item>({
  label,
  query,
  getKey,
  renderItem,
  emptyState,
  header,
  columnCount = 1,
  estimatedItemSize = 64,
  onRefresh,
}: PagedListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  const emptyStyle = { minHeight: EMPTY_HEIGHT_RATIO * useWindowDimensions().height };
  const placeholder = columnCount > 1 ? <GridPlaceholders columnCount={columnCount} /> : <RowPlaceholders />;
  return (
    <LegendList
      aria-label={label}
      data={query.data ?? []}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      // LegendList re-renders a row only when its item or extraData changes.
      extraData={renderItem}
      recycleItems={false}
      numColumns={columnCount}
      estimatedItemSize={estimatedItemSize}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header && <View>{header}</View>}
      ListEmptyComponent={
        <View style={!header && emptyStyle}>
          <QueryView query={query} placeholder={placeholder}>
            {() => <EmptyState {...emptyState} />}
          </QueryView>
        </View>
      }
      ListFooterComponent={<ListFooter query={query} />}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
