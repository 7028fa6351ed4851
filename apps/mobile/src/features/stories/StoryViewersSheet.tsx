import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { usePagedQuery } from '../../queries/use-paged-query';
import { formatAge } from '../../ui/format';
import { PagedList } from '../../ui/PagedList';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { UserRow } from '../../ui/UserRow';
import { storyQueryKeys } from './story-queries';

export function openStoryViewers(storyId: string): void {
  router.push({ pathname: '/sheets/story-viewers', params: { storyId } });
}

export function StoryViewersSheet(): ReactNode {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  const { api } = useDependencies();
  const viewersQuery = usePagedQuery({
    queryKey: storyQueryKeys.viewers(storyId),
    fetchPage: (page) => api.listStoryViewers(storyId, page),
  });
  return (
    <Sheet title="Viewers" isTall>
      <PagedList
        label="Viewers"
        query={viewersQuery}
        getKey={(viewer) => viewer.id}
        renderItem={(viewer) => (
          <UserRow
            user={viewer}
            onPress={() => router.replace(`/users/${viewer.id}`)}
            accessory={
              <Text variant="caption" color="textMuted">
                {formatAge(viewer.viewedAt)}
              </Text>
            }
          />
        )}
        emptyState={{
          icon: 'eye-outline',
          title: 'No viewers yet',
          message: 'Only you can see who watched your story.',
        }}
      />
    </Sheet>
  );
}
