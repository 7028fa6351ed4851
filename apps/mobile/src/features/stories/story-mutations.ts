import type { Story } from '@short-video/contract/stories';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { removeCachedItems } from '../../queries/cache-updates';
import { confirmAction } from '../../ui/confirm-action';
import { showToast } from '../../ui/Toast';
import { storyQueryKeys } from './story-queries';

/** Records a view of the story on screen. A failure shows no notice, and leaves the story unseen. */
export function useRecordStoryView({ id, authorId, isSeen }: Story): void {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: api.recordStoryView,
    meta: { hasInlineError: true },
    onSuccess: (_response, storyId) => {
      queryClient.setQueryData<Story[]>(storyQueryKeys.byUser(authorId), (stories) =>
        stories?.map((story) => (story.id === storyId ? { ...story, isSeen: true } : story)),
      );
      return queryClient.invalidateQueries({ queryKey: storyQueryKeys.authors });
    },
  });
  useEffect(() => {
    if (!isSeen) mutate(id);
  }, [id, isSeen, mutate]);
}

/** Returns a function that asks for confirmation and deletes the story. */
export function useDeleteStory(storyId: string, onDeleted?: () => void): () => void {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: () => api.deleteStory(storyId),
    onSuccess: () => {
      removeCachedItems(queryClient, (item) => item.id === storyId);
      showToast('Story deleted');
      onDeleted?.();
    },
  });
  return () =>
    confirmAction({
      title: 'Delete this story?',
      message: 'Its viewer list is deleted too.',
      confirmLabel: 'Delete',
      onConfirm: mutate,
    });
}
