import type { Video } from '@short-video/contract/videos';
import { router } from 'expo-router';
import { useMe } from '../../session/MeProvider';
import { showActionMenu } from '../../ui/ActionMenu';
import { useDeleteVideo } from '../videos/video-mutations';

/** Returns a function that opens the menu of a video. */
export function useVideoMenu(video: Video): () => void {
  const isOwnVideo = useMe().id === video.authorId;
  const deleteVideo = useDeleteVideo(video.id);
  return () =>
    showActionMenu('Video', [
      !isOwnVideo && {
        label: 'View profile',
        icon: 'person-outline',
        onPress: () => router.push(`/users/${video.authorId}`),
      },
      isOwnVideo && {
        label: 'Edit post',
        icon: 'create-outline',
        onPress: () => router.push(`/videos/${video.id}/edit`),
      },
      isOwnVideo && { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteVideo },
    ]);
}
