import { Switch } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { Page } from '../../ui/Page';
import { SearchInput } from '../../ui/SearchInput';
import { SuspensionButton } from './SuspensionButton';
import { UserTable } from './UserTable';

export function UsersPage(): ReactNode {
  const [search, setSearch] = useState('');
  const [isSuspendedOnly, setIsSuspendedOnly] = useState(false);
  return (
    <Page
      title="Users"
      description="Newest first. Open an account for its history and more actions."
      controls={
        <>
          <Switch
            label="Suspended only"
            mr="sm"
            checked={isSuspendedOnly}
            onChange={(event) => setIsSuspendedOnly(event.currentTarget.checked)}
          />
          <SearchInput label="Username, name or full email" onSearch={setSearch} />
        </>
      }
    >
      <UserTable
        filter={{ search, group: isSuspendedOnly ? 'suspended' : undefined }}
        renderActions={(user) => <SuspensionButton user={user} />}
      />
    </Page>
  );
}
