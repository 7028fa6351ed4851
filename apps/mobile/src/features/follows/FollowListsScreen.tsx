import type { Profile } from '@short-video/contract/users';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useMe } from '../../session/MeProvider';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { TabStrip } from '../../ui/TabStrip';
import { spacing } from '../../ui/theme';
import { FollowButton } from '../profile/FollowButton';
import { RemoveRowButton } from '../profile/RemoveRowButton';
import { useProfileQuery } from '../profile/use-profile-query';
import { UserList } from '../profile/UserList';

const TABS = [
  { value: 'following', label: 'Following' },
  { value: 'followers', label: 'Followers' },
] as const;
type ListName = (typeof TABS)[number]['value'];

function FollowerList({ userId }: { userId: string }): ReactNode {
  const { api } = useDependencies();
  const isOwnList = useMe().id === userId;
  const queryKey = ['followers', userId];
  return (
    <UserList
      label="Followers"
      source={{ queryKey, fetchPage: (query) => api.listFollowers(userId, query) }}
      emptyState={{ icon: 'people-outline', title: 'No followers yet' }}
      renderAccessory={(user) => (
        <View style={isOwnList && styles.buttons}>
          <FollowButton user={user} />
          {isOwnList && (
            <RemoveRowButton
              isIconOnly
              label="Remove"
              confirmationMessage="They’ll stop following you, and won’t be notified."
              item={user}
              queryKey={queryKey}
              sendRequest={api.removeFollower}
            />
          )}
        </View>
      )}
    />
  );
}

function FollowingList({ profile }: { profile: Profile }): ReactNode {
  const { api } = useDependencies();
  if (!profile.isFollowingListVisible) return <EmptyState icon="lock-closed-outline" title="This list is private" />;
  return (
    <UserList
      label="Following"
      source={{ queryKey: ['following', profile.id], fetchPage: (query) => api.listFollowing(profile.id, query) }}
      emptyState={{ icon: 'people-outline', title: 'Not following anyone yet' }}
      renderAccessory={(user) => <FollowButton user={user} />}
    />
  );
}

export function FollowListsScreen(): ReactNode {
  const { id, list } = useLocalSearchParams<{ id: string; list?: ListName }>();
  const [listName, setListName] = useState(list ?? 'followers');
  const profileQuery = useProfileQuery(id);
  return (
    <Screen title={profileQuery.data && `@${profileQuery.data.handle}`}>
      <TabStrip tabs={TABS} value={listName} onChange={setListName} />
      <QueryView query={profileQuery}>
        {(profile) => (listName === 'following' ? <FollowingList profile={profile} /> : <FollowerList userId={id} />)}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -spacing.md },
});
