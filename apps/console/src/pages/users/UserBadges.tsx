import { Badge, Group } from '@mantine/core';
import type { ManagedUser } from '@short-video/contract/staff-users';
import type { ReactNode } from 'react';
import { formatDateTime } from '../../ui/format';

export const roleLabels = { user: 'User', business: 'Business', moderator: 'Moderator', admin: 'Admin' };

export function UserBadges({ user: { role, status, suspendedUntil } }: { user: ManagedUser }): ReactNode {
  return (
    <Group gap={6}>
      {status === 'active' && <Badge color="success">Active</Badge>}
      {status === 'deleting' && <Badge>Being deleted</Badge>}
      {status === 'suspended' && (
        <Badge color="danger">
          Suspended {suspendedUntil ? `until ${formatDateTime(suspendedUntil)}` : 'indefinitely'}
        </Badge>
      )}
      {role !== 'user' && <Badge color="accent">{roleLabels[role]}</Badge>}
    </Group>
  );
}
