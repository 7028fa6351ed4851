import type { Comment, NewComment } from '@short-video/contract/comments';
import type { Video } from '@short-video/contract/videos';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useMe } from '../../session/MeProvider';
import { showActionMenu } from '../../ui/ActionMenu';
import { confirmAction } from '../../ui/confirm-action';
import { playHaptic } from '../../ui/haptics';
import { useSafetyActions } from '../blocks/use-safety-actions';
import { addCachedComment, getCommentsQueryKey, removeCachedComment, updateCachedComment } from './comment-cache';

export function useCreateComment(videoId: string): UseMutationResult<Comment, Error, NewComment> {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (newComment: NewComment) => api.createComment(videoId, newComment),
    onSuccess: (comment) => addCachedComment(queryClient, comment),
    meta: { hasInlineError: true },
  });
}

/** Returns a function that sets the like at once, and rolls it back on failure. */
export function useSetCommentLike(commentId: string): (isLiked: boolean) => void {
  const { api } = useDependencies();
  const queryClient = useQueryClient();

  function applyLike(isLiked: boolean): void {
    updateCachedComment(queryClient, commentId, (comment) => {
      const likes = comment.counts.likes + Number(isLiked) - Number(comment.isLiked);
      return { ...comment, isLiked, counts: { ...comment.counts, likes } };
    });
  }

  return useMutation({
    scope: { id: `comment-like:${commentId}` },
    mutationFn: (isLiked: boolean) => (isLiked ? api.likeComment(commentId) : api.unlikeComment(commentId)),
    onMutate: (isLiked) => {
      if (isLiked) playHaptic();
      applyLike(isLiked);
    },
    onError: (_error, isLiked) => applyLike(!isLiked),
  }).mutate;
}

/** Returns a function that opens the menu of a comment. */
export function useCommentMenu(comment: Comment, video: Video): () => void {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const myId = useMe().id;
  const isVideoAuthor = myId === video.authorId;
  const safetyActions = useSafetyActions(comment.author, { targetType: 'comment', targetId: comment.id });
  const pinToggle = useMutation({
    mutationFn: () => (comment.isPinned ? api.unpinComment(comment.id) : api.pinComment(comment.id)),
    onSuccess: () => queryClient.resetQueries({ queryKey: getCommentsQueryKey(comment) }),
  });
  const deletion = useMutation({
    mutationFn: () => api.deleteComment(comment.id),
    onSuccess: () => removeCachedComment(queryClient, comment),
  });

  function confirmDeletion(): void {
    const message = comment.counts.replies > 0 ? 'Its replies will be deleted too.' : undefined;
    confirmAction({ title: 'Delete this comment?', message, confirmLabel: 'Delete', onConfirm: deletion.mutate });
  }

  return () =>
    showActionMenu(`${comment.author.name}’s comment`, [
      isVideoAuthor &&
        comment.parentId === null && {
          label: comment.isPinned ? 'Unpin' : 'Pin',
          icon: 'pin-outline',
          onPress: pinToggle.mutate,
        },
      ...safetyActions,
      (isVideoAuthor || myId === comment.authorId) && {
        label: 'Delete',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: confirmDeletion,
      },
    ]);
}
