import { Card, Group, Table } from '@mantine/core';
import type { ReactNode } from 'react';
import { PagedView } from './PagedView';
import type { PagedQuery } from './use-paged-query';

interface PagedTableProps<Item> {
  query: PagedQuery<Item>;
  emptyMessage: string;
  /** The cell renderer of each column, by heading. */
  columns: Record<string, (item: Item) => ReactNode>;
  renderActions?: (item: Item) => ReactNode;
}

export function PagedTable<Item extends { id: string }>({
  columns,
  renderActions,
  ...viewProps
}: PagedTableProps<Item>): ReactNode {
  const renderRow = (item: Item): ReactNode => (
    <Table.Tr key={item.id}>
      {Object.entries(columns).map(([heading, renderCell]) => (
        <Table.Td key={heading} maw={380}>
          {renderCell(item)}
        </Table.Td>
      ))}
      {renderActions && (
        <Table.Td>
          <Group gap="xs" w="max-content" ml="auto">
            {renderActions(item)}
          </Group>
        </Table.Td>
      )}
    </Table.Tr>
  );
  return (
    <Card p="xs">
      <PagedView {...viewProps}>
        {(items) => (
          <Table.ScrollContainer minWidth={640} type="native">
            <Table verticalSpacing="sm">
              <Table.Thead c="dimmed">
                <Table.Tr>
                  {Object.keys(columns).map((heading) => (
                    <Table.Th key={heading}>{heading}</Table.Th>
                  ))}
                  {renderActions && <Table.Th aria-label="Actions" />}
                </Table.Tr>
              </Table.Thead>
              <Table.Tbody>{items.map(renderRow)}</Table.Tbody>
            </Table>
          </Table.ScrollContainer>
        )}
      </PagedView>
    </Card>
  );
}
