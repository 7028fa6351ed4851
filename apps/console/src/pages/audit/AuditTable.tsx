import { Text } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import type { AuditFilter, StaffAction } from '@short-video/contract/audit';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { formatDateTime } from '../../ui/format';
import { PagedTable } from '../../ui/PagedTable';
import { usePagedQuery } from '../../ui/use-paged-query';
import { UserLink } from '../../ui/UserLink';
import { UserText } from '../../ui/UserText';

export function formatStaffAction(action: StaffAction): string {
  return upperFirst(action.replaceAll('_', ' '));
}

export function AuditTable({ filter }: { filter: AuditFilter }): ReactNode {
  const entriesQuery = usePagedQuery(['audit-entries', filter], (cursor) =>
    api.listAuditEntries({ ...filter, cursor }),
  );
  return (
    <PagedTable
      query={entriesQuery}
      emptyMessage="No staff actions yet."
      columns={{
        When: ({ createdAt }) => (
          <Text size="xs" c="dimmed">
            {formatDateTime(createdAt)}
          </Text>
        ),
        Staff: ({ actor }) => (actor ? <UserLink user={actor} /> : 'Operator or deleted account'),
        Action: ({ action }) => formatStaffAction(action),
        Account: ({ user }) => user && <UserLink user={user} />,
        Detail: ({ detail }) => <UserText text={detail} />,
      }}
    />
  );
}
