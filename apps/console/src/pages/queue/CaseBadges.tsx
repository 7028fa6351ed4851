import { Badge, Group } from '@mantine/core';
import type { ReportCase } from '@short-video/contract/staff';
import type { ReactNode } from 'react';

export const caseStatusLabels = { open: 'Open', actioned: 'Actioned', dismissed: 'Dismissed' };

export function CaseBadges({ reportCase: { reportCount, isHidden, status } }: { reportCase: ReportCase }): ReactNode {
  return (
    <Group gap={6}>
      <Badge>{reportCount === 1 ? '1 report' : `${reportCount} reports`}</Badge>
      {isHidden && <Badge color="danger">Hidden</Badge>}
      {status !== 'open' && (
        <Badge color={status === 'actioned' ? 'danger' : 'success'}>{caseStatusLabels[status]}</Badge>
      )}
    </Group>
  );
}
