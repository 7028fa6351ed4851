import type { ManagedUser, ManagedUserFilter } from '@short-video/contract/staff-users';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { PagedTable } from '../../ui/PagedTable';
import { RelativeTime } from '../../ui/RelativeTime';
import { usePagedQuery } from '../../ui/use-paged-query';
import { UserLink } from '../../ui/UserLink';
import { UserBadges } from './UserBadges';

interface UserTableProps {
  filter: ManagedUserFilter;
  renderActions: (user: ManagedUser) => ReactNode;
}

export function UserTable({ filter, renderActions }: UserTableProps): ReactNode {
  const usersQuery = usePagedQuery(['users', filter], (cursor) => api.listManagedUsers({ ...filter, cursor }));
  return (
    <PagedTable
      query={usersQuery}
      emptyMessage="No accounts match."
      columns={{
        Account: (user) => <UserLink user={user} />,
        Status: (user) => <UserBadges user={user} />,
        Joined: (user) => <RelativeTime time={user.createdAt} />,
      }}
      renderActions={renderActions}
    />
  );
}
