import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Screen } from '../../ui/Screen';
import { RemoveRowButton } from '../profile/RemoveRowButton';
import { UserList } from '../profile/UserList';
import { refetchAfterBlockChange } from './hide-user';

const QUERY_KEY = ['blocked-users'];

export function BlockedAccountsScreen(): ReactNode {
  const { api } = useDependencies();
  const queryClient = useQueryClient();

  async function unblockUser(userId: string): Promise<void> {
    await api.unblockUser(userId);
    refetchAfterBlockChange(queryClient);
  }

  return (
    <Screen title="Blocked accounts">
      <UserList
        label="Blocked accounts"
        canOpenProfiles={false}
        source={{ queryKey: QUERY_KEY, fetchPage: api.listBlockedUsers }}
        renderAccessory={(user) => (
          <RemoveRowButton label="Unblock" item={user} queryKey={QUERY_KEY} sendRequest={unblockUser} />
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
