import type { Video } from '@short-video/contract/videos';
import { router } from 'expo-router';
import { useMe } from '../../session/MeProvider';
import { type MenuAction, showActionMenu } from '../../ui/ActionMenu';
import { useSafetyActions } from '../blocks/use-safety-actions';
import { useFeedMenuActions } from '../feed-controls/use-feed-menu-actions';
import { useDeleteVideo } from '../videos/video-mutations';

/** Edit and Delete for the author, and Report and Block for everyone else. */
export function useVideoActions(video: Video): MenuAction[] {
  const deleteVideo = useDeleteVideo(video.id);
  const safetyActions = useSafetyActions(video.author, { targetType: 'video', targetId: video.id });
  if (useMe().id !== video.authorId) return safetyActions;
  return [
    { label: 'Edit post', icon: 'create-outline', onPress: () => router.push(`/videos/${video.id}/edit`) },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteVideo },
  ];
}

/** Returns a function that opens the menu of a video. */
export function useVideoMenu(video: Video): () => void {
  const actions = useVideoActions(video);
  const feedActions = useFeedMenuActions(video.id);
  const isOwnVideo = useMe().id === video.authorId;
  return () => showActionMenu(`${video.author.name}’s video`, isOwnVideo ? actions : [...feedActions, ...actions]);
}
