import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useUserVideosSource } from '../videos/video-queries';
import { VideoGrid } from '../videos/VideoGrid';
import { FollowButton } from './FollowButton';
import { ProfileHeader } from './ProfileHeader';

export function UserProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { api } = useDependencies();
  const profileQuery = useQuery({ queryKey: ['profile', id], queryFn: () => api.getProfile(id) });
  const source = useUserVideosSource(id);
  return (
    <Screen title={profileQuery.data && `@${profileQuery.data.handle}`}>
      <QueryView query={profileQuery}>
        {(profile) => (
          <VideoGrid
            source={source}
            onRefresh={profileQuery.refetch}
            header={
              <ProfileHeader profile={profile}>
                <FollowButton user={profile} />
              </ProfileHeader>
            }
            emptyState={{ icon: 'videocam-outline', title: 'No videos yet' }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
