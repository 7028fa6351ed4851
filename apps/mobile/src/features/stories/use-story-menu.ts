import type { Story } from '@short-video/contract/stories';
import { router } from 'expo-router';
import { useMe } from '../../session/MeProvider';
import { showActionMenu } from '../../ui/ActionMenu';
import { useDeleteStory } from './story-mutations';

interface StoryMenuCallbacks {
  /** Called before a confirmation alert, which leaves the screen focused. */
  onAlert: () => void;
  onDeleted?: () => void;
}

/** Returns a function that opens the menu of a story. */
export function useStoryMenu(story: Story, { onAlert, onDeleted }: StoryMenuCallbacks): () => void {
  const isOwnStory = useMe().id === story.authorId;
  const deleteStory = useDeleteStory(story.id, onDeleted);
  const reportParams = { targetType: 'story', targetId: story.id, userId: story.authorId };
  return () =>
    showActionMenu('Story', [
      !isOwnStory && {
        label: 'Report',
        icon: 'flag-outline',
        onPress: () => router.push({ pathname: '/sheets/report', params: reportParams }),
      },
      isOwnStory && { label: 'Story insights', icon: 'stats-chart-outline', onPress: () => router.push('/story-insights') },
      isOwnStory && {
        label: 'Delete',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => {
          onAlert();
          deleteStory();
        },
      },
    ]);
}
