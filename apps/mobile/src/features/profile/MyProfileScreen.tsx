import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ME_QUERY_KEY, useMe } from '../../session/MeProvider';
import { useSignOut } from '../../session/use-sign-out';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { useUserVideosSource } from '../videos/video-queries';
import { VideoGrid } from '../videos/VideoGrid';
import { ProfileHeader } from './ProfileHeader';

export function MyProfileScreen(): ReactNode {
  const me = useMe();
  const queryClient = useQueryClient();
  const signOut = useSignOut();
  const source = useUserVideosSource(me.id);
  return (
    <Screen
      isTabRoot
      title={`@${me.handle}`}
      headerRight={<IconButton icon="log-out-outline" label="Sign out" onPress={signOut} />}
    >
      <VideoGrid
        source={source}
        onRefresh={() => queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY })}
        header={
          <ProfileHeader profile={me}>
            <Button label="Drafts" icon="albums-outline" variant="secondary" onPress={() => router.push('/drafts')} />
          </ProfileHeader>
        }
        emptyState={{
          icon: 'videocam-outline',
          title: 'Share your first video',
          action: { label: 'Create a video', onPress: () => router.push('/create') },
        }}
      />
    </Screen>
  );
}
