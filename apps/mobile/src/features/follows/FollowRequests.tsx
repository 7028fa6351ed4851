import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { usePagedQuery } from '../../queries/use-paged-query';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { RemoveRowButton } from '../profile/RemoveRowButton';
import { UserList } from '../profile/UserList';

const QUERY_KEY = ['follow-requests'];

/** A link to the requests, shown while there are any. */
export function FollowRequestsRow(): ReactNode {
  const { api } = useDependencies();
  const isFocused = useIsFocused();
  const { data: users = [], hasNextPage } = usePagedQuery({
    queryKey: QUERY_KEY,
    fetchPage: api.listFollowRequests,
    enabled: isFocused,
  });
  if (users.length === 0) return null;
  return (
    <ListRow
      icon="person-add-outline"
      label="Follow requests"
      value={`${users.length}${hasNextPage ? '+' : ''}`}
      onPress={() => router.push('/follow-requests')}
    />
  );
}

export function FollowRequestsScreen(): ReactNode {
  const { api } = useDependencies();
  return (
    <Screen title="Follow requests">
      <UserList
        label="Follow requests"
        source={{ queryKey: QUERY_KEY, fetchPage: api.listFollowRequests }}
        emptyState={{
          icon: 'person-add-outline',
          title: 'No requests',
          message: 'While “Approve new followers” is on, people who want to follow you show up here.',
        }}
        renderAccessory={(user) => (
          <>
            <RemoveRowButton label="Accept" item={user} queryKey={QUERY_KEY} sendRequest={api.approveFollowRequest} />
            <RemoveRowButton
              isIconOnly
              label="Decline"
              item={user}
              queryKey={QUERY_KEY}
              sendRequest={api.removeFollower}
            />
          </>
        )}
      />
    </Screen>
  );
}
