import { type Story, STORY_INSIGHTS_LIFETIME_HOURS, STORY_LIFETIME_HOURS } from '@short-video/contract/stories';
import dayjs from 'dayjs';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { usePagedQuery } from '../../queries/use-paged-query';
import { formatQuantity } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { ItemRow } from '../../ui/ItemRow';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { useDeleteStory } from './story-mutations';
import { storyQueryKeys } from './story-queries';
import { openStoryViewers } from './StoryViewersSheet';

const STATUS_LABELS = {
  processing: 'Posting…',
  failed: 'Couldn’t be posted',
  expired: 'Expired',
  removed: 'Removed by a moderator',
};

function formatStatus({ status, expiresAt }: Story): string {
  if (status !== 'published') return STATUS_LABELS[status];
  const remainingHours = dayjs(expiresAt).diff(dayjs(), 'hour');
  return remainingHours < 1 ? 'Expires within an hour' : `Expires in ${remainingHours}h`;
}

function InsightRow({ story }: { story: Story }): ReactNode {
  const deleteStory = useDeleteStory(story.id);
  const viewsText = formatQuantity(story.viewCount ?? 0, 'view');
  const statusText = formatStatus(story);
  return (
    <ItemRow
      picture={<Image source={story.coverUrl} style={styles.cover} />}
      title={viewsText}
      subtitle={dayjs(story.createdAt).format('MMM D, h:mm A')}
      accessory={
        <IconButton icon="trash-outline" label="Delete story" size={22} color="textMuted" onPress={deleteStory} />
      }
      accessibilityLabel={`${viewsText}, ${statusText}`}
      onPress={() => openStoryViewers(story.id)}
    >
      <Text variant="caption" color={story.status === 'published' ? 'accent' : 'textMuted'}>
        {statusText}
      </Text>
    </ItemRow>
  );
}

export function StoryInsightsScreen(): ReactNode {
  const { api } = useDependencies();
  const storiesQuery = usePagedQuery({ queryKey: storyQueryKeys.mine, fetchPage: api.listMyStories });
  return (
    <Screen title="Story insights">
      <PagedList
        label="Your stories"
        query={storiesQuery}
        estimatedItemSize={96}
        getKey={(story) => story.id}
        renderItem={(story) => <InsightRow story={story} />}
        header={
          <View style={styles.explanation}>
            <Text variant="caption" color="textMuted">
              A story lasts {STORY_LIFETIME_HOURS} hours. You can see its viewers for {STORY_INSIGHTS_LIFETIME_HOURS}{' '}
              hours after that.
            </Text>
          </View>
        }
        emptyState={{
          icon: 'time-outline',
          title: 'No recent stories',
          action: { label: 'Add story', onPress: () => router.push('/create?mode=story') },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  cover: { width: 56, height: 74, borderRadius: radii.sm, backgroundColor: colors.surface },
});
