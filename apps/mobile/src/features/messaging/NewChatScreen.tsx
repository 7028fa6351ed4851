import type { UserSummary } from '@short-video/contract/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { usePagedQuery } from '../../queries/use-paged-query';
import { useMe } from '../../session/MeProvider';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { UserRow } from '../../ui/UserRow';

function renderUser(user: UserSummary): ReactNode {
  return <UserRow user={user} onPress={() => router.replace(`/chats/${user.id}`)} />;
}

export function NewChatScreen(): ReactNode {
  const { api } = useDependencies();
  const me = useMe();
  const query = usePagedQuery({ queryKey: ['chat-candidates'], fetchPage: (page) => api.listFollowing(me.id, page), staleTime: 0 });
  return (
    <Screen title="New chat">
      <PagedList
        label="People you follow"
        query={query}
        getKey={({ id }) => id}
        renderItem={renderUser}
        emptyState={{
          icon: 'people-outline',
          title: 'You don’t follow anyone yet',
          message: 'You can also start a chat from anyone’s profile.',
          action: { label: 'Find people', onPress: () => router.dismissTo('/discover') },
        }}
      />
    </Screen>
  );
}
