import type { Profile } from '@short-video/contract/users';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useMe } from '../../session/MeProvider';
import { showActionMenu } from '../../ui/ActionMenu';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { QueryStatusScreen } from '../../ui/QueryStatusScreen';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { useSafetyActions } from '../blocks/use-safety-actions';
import { SellerListings } from '../shop/SellerListings';
import { SubscribeButton } from '../subscriptions/SubscribeButton';
import { useUserVideosSource } from '../videos/video-queries';
import { VideoGrid } from '../videos/VideoGrid';
import { FollowButton } from './FollowButton';
import { MyProfileScreen } from './MyProfileScreen';
import { ProfileHeader } from './ProfileHeader';
import { useProfileQuery } from './use-profile-query';

function HeaderButtons({ profile }: { profile: Profile }): ReactNode {
  const openQrCode = (): void => router.push(`/users/${profile.id}/qr`);
  const safetyActions = useSafetyActions(profile, { targetType: 'user', targetId: profile.id });
  return (
    <>
      <IconButton icon="qr-code-outline" label="QR code" size={22} onPress={openQrCode} />
      <IconButton
        icon="ellipsis-horizontal"
        label="More"
        onPress={() =>
          showActionMenu(profile.name, [
            { label: 'Share profile', icon: 'share-outline', onPress: openQrCode },
            ...safetyActions,
          ])
        }
      />
    </>
  );
}

function UserProfile({ userId }: { userId: string }): ReactNode {
  const profileQuery = useProfileQuery(userId);
  const source = useUserVideosSource(userId);
  if (useMe().id === userId) return <MyProfileScreen isTabRoot={false} />;

  return (
    <Screen
      title={profileQuery.data && `@${profileQuery.data.handle}`}
      headerRight={profileQuery.data && <HeaderButtons profile={profileQuery.data} />}
    >
      <QueryView query={profileQuery}>
        {(profile) => (
          <VideoGrid
            source={source}
            onRefresh={profileQuery.refetch}
            emptyState={{ icon: 'videocam-outline', title: 'No videos yet' }}
            header={
              <>
                <ProfileHeader profile={profile}>
                  <FollowButton isMainAction user={profile} style={styles.button} />
                  <Button
                    label="Message"
                    variant="secondary"
                    onPress={() => router.push(`/chats/${userId}`)}
                    style={styles.button}
                  />
                  <SubscribeButton user={profile} style={styles.button} />
                </ProfileHeader>
                <SellerListings sellerId={userId} />
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function UserProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UserProfile userId={id} />;
}

/** The target of a mention. */
export function HandleProfileScreen(): ReactNode {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  const { api } = useDependencies();
  const query = useQuery({ queryKey: ['handle', handle], queryFn: () => api.getProfileByHandle(handle) });
  if (query.data) return <UserProfile userId={query.data.id} />;
  return <QueryStatusScreen title={`@${handle}`} query={query} />;
}

// Three buttons fit one row of a 320-point screen.
const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: 72, maxWidth: 150, gap: spacing.xs, paddingHorizontal: spacing.sm },
});
