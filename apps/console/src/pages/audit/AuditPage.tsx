import { Select } from '@mantine/core';
import { type AuditFilter, staffActionSchema } from '@short-video/contract/audit';
import { MAX_PAGE_SIZE } from '@short-video/contract/pagination';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { api } from '../../api';
import { Page } from '../../ui/Page';
import { AuditTable, formatStaffAction } from './AuditTable';

export function AuditPage(): ReactNode {
  const [filter, setFilter] = useState<AuditFilter>({});
  const staffQuery = useQuery({
    queryKey: ['staff'],
    queryFn: () => api.listManagedUsers({ group: 'staff', limit: MAX_PAGE_SIZE }),
  });
  return (
    <Page
      title="Audit log"
      description="Every staff action, newest first."
      controls={
        <>
          <Select
            aria-label="Staff member"
            placeholder="All staff"
            clearable
            data={staffQuery.data?.items.map(({ id, handle }) => ({ value: id, label: `@${handle}` }))}
            onChange={(actorId) => setFilter({ ...filter, actorId: actorId ?? undefined })}
          />
          <Select
            aria-label="Action"
            placeholder="All actions"
            clearable
            searchable
            data={staffActionSchema.options.map((value) => ({ value, label: formatStaffAction(value) }))}
            onChange={(action) => setFilter({ ...filter, action: action ?? undefined })}
          />
        </>
      }
    >
      <AuditTable filter={filter} />
    </Page>
  );
}
