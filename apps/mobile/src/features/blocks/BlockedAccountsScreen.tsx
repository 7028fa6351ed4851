import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Screen } from '../../ui/Screen';
import { RemoveRowButton } from '../profile/RemoveRowButton';
import { UserList } from '../profile/UserList';

const QUERY_KEY = ['blocked-users'];

export function BlockedAccountsScreen(): ReactNode {
  const { api } = useDependencies();
  return (
    <Screen title="Blocked accounts">
      <UserList
        label="Blocked accounts"
        source={{ queryKey: QUERY_KEY, fetchPage: api.listBlockedUsers }}
        renderAccessory={(user) => (
          <RemoveRowButton label="Unblock" item={user} queryKey={QUERY_KEY} sendRequest={api.unblockUser} />
        )}
        emptyState={{
          icon: 'ban-outline',
          title: 'You haven’t blocked anyone',
          message: 'You can block someone from their profile, video or comment.',
        }}
      />
    </Screen>
  );
}
