import type { Story } from '@short-video/contract/stories';
import { router } from 'expo-router';
import { useMe } from '../../session/MeProvider';
import { showActionMenu } from '../../ui/ActionMenu';
import { openReportSheet } from '../moderation/open-report-sheet';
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
  return () =>
    showActionMenu('Story', [
      !isOwnStory && {
        label: 'Report',
        icon: 'flag-outline',
        onPress: () => openReportSheet({ targetType: 'story', targetId: story.id }, story.authorId),
      },
      isOwnStory && {
        label: 'Story insights',
        icon: 'stats-chart-outline',
        onPress: () => router.push('/story-insights'),
      },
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
