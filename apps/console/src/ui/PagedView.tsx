import { Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { QueryView } from './QueryView';
import type { PagedQuery } from './use-paged-query';

interface PagedViewProps<Item> {
  query: PagedQuery<Item>;
  emptyMessage: string;
  children: (items: Item[]) => ReactNode;
}

export function PagedView<Item>({ query, emptyMessage, children }: PagedViewProps<Item>): ReactNode {
  return (
    <QueryView query={query}>
      {(items) => (
        <>
          {items.length > 0 ? (
            children(items)
          ) : (
            <Text c="dimmed" ta="center" p="xl">
              {emptyMessage}
            </Text>
          )}
          {query.hasNextPage && (
            <Button
              fullWidth
              mt="xs"
              variant="default"
              loading={query.isFetchingNextPage}
              onClick={() => void query.fetchNextPage()}
            >
              Load more
            </Button>
          )}
        </>
      )}
    </QueryView>
  );
}
