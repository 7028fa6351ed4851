import { Card, Group, Stack, Text } from '@mantine/core';
import type { ManagedUser } from '@short-video/contract/staff-users';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, use } from 'react';
import { useParams } from 'react-router';
import { api } from '../../api';
import { IsAdminContext } from '../../session/session';
import { formatDateTime } from '../../ui/format';
import { Page, Section } from '../../ui/Page';
import { QueryView } from '../../ui/QueryView';
import { UserLink } from '../../ui/UserLink';
import { UserText } from '../../ui/UserText';
import { AuditTable } from '../audit/AuditTable';
import { RevokeBadgeButton } from '../badges/RevokeBadgeButton';
import { CaseHistory } from '../queue/CaseHistory';
import { BirthDateButton } from './BirthDateButton';
import { RoleButton } from './RoleButton';
import { SuspensionButton } from './SuspensionButton';
import { UserBadges } from './UserBadges';

function UserCard({ user }: { user: ManagedUser }): ReactNode {
  const isAdmin = use(IsAdminContext);
  return (
    <Card p="lg">
      <Stack gap="sm">
        <Group justify="space-between">
          <Group>
            <UserLink user={user} />
            <UserBadges user={user} />
          </Group>
          <Group gap="xs">
            {isAdmin && <RoleButton user={user} />}
            <BirthDateButton user={user} />
            <RevokeBadgeButton user={user} />
            <SuspensionButton user={user} />
          </Group>
        </Group>
        <UserText text={user.bio} />
        <Text size="xs" c="dimmed">
          Joined {formatDateTime(user.createdAt)}
        </Text>
      </Stack>
    </Card>
  );
}

export function UserPage(): ReactNode {
  const { id = '' } = useParams();
  const userQuery = useQuery({ queryKey: ['user', id], queryFn: () => api.getManagedUser(id) });
  return (
    <Page title="Account" description="Its status, its reports and what staff have done.">
      <QueryView query={userQuery}>
        {(user) => (
          <>
            <UserCard user={user} />
            <Card p="lg">
              <CaseHistory userId={id} />
            </Card>
            <Section title="Staff actions">
              <AuditTable filter={{ userId: id }} />
            </Section>
          </>
        )}
      </QueryView>
    </Page>
  );
}
