import type { UserSummary } from '@short-video/contract/users';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { usePagedQuery } from '../../queries/use-paged-query';
import { useMe } from '../../session/MeProvider';
import type { EmptyStateProps } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { UserRow } from '../../ui/UserRow';
import { getNoResultsState } from '../discover/no-results-state';

const NO_FOLLOWS_STATE: EmptyStateProps = {
  icon: 'people-outline',
  title: 'You don’t follow anyone yet',
  message: 'Search for someone to start a chat.',
};

/** Lists the people whom the user follows, or the results of a search. */
export function NewChatScreen(): ReactNode {
  const { api } = useDependencies();
  const myId = useMe().id;
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const query = usePagedQuery<UserSummary>({
    queryKey: ['chat-candidates', searchText],
    fetchPage: (page) => (searchText ? api.searchUsers(searchText, page) : api.listFollowing(myId, page)),
    staleTime: 0,
  });
  return (
    <Screen title="New chat">
      <SearchField label="Search people" value={typedText} onChangeText={setTypedText} />
      <PagedList
        label="People"
        query={query}
        getKey={(user) => user.id}
        renderItem={(user) => <UserRow user={user} onPress={() => router.replace(`/chats/${user.id}`)} />}
        emptyState={searchText ? getNoResultsState(searchText) : NO_FOLLOWS_STATE}
      />
    </Screen>
  );
}
