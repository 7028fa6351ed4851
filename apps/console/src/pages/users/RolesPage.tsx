import { type ReactNode, useState } from 'react';
import { Page } from '../../ui/Page';
import { SearchInput } from '../../ui/SearchInput';
import { RoleButton } from './RoleButton';
import { UserTable } from './UserTable';

export function RolesPage(): ReactNode {
  const [search, setSearch] = useState('');
  return (
    <Page
      title="Roles"
      description="Your moderators and admins. Search to give someone else a role."
      controls={<SearchInput label="Username, name or full email" onSearch={setSearch} />}
    >
      <UserTable
        filter={search ? { search } : { group: 'staff' }}
        renderActions={(user) => <RoleButton user={user} />}
      />
    </Page>
  );
}
