import type { Video, VideoUpdate } from '@short-video/contract/videos';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import { removeCachedItems, updateCachedVideo } from '../../queries/cache-updates';
import { ME_QUERY_KEY } from '../../session/MeProvider';
import { confirmAction } from '../../ui/confirm-action';
import { playHaptic } from '../../ui/haptics';
import { showToast } from '../../ui/Toast';
import { videoQueryKeys } from './video-queries';

const REACTIONS = {
  like: { flag: 'isLiked', counter: 'likes', addMethod: 'likeVideo', removeMethod: 'unlikeVideo' },
  save: { flag: 'isSaved', counter: 'saves', addMethod: 'saveVideo', removeMethod: 'unsaveVideo' },
} as const;

/** Returns a function that sets a like or a save at once on every screen, and rolls it back on failure. */
export function useSetReaction(videoId: string, reaction: keyof typeof REACTIONS): (isOn: boolean) => void {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const { flag, counter, addMethod, removeMethod } = REACTIONS[reaction];

  function applyReaction(isOn: boolean): void {
    updateCachedVideo(queryClient, videoId, (video) => {
      if (video[flag] === isOn) return video;
      return {
        ...video,
        [flag]: isOn,
        counts: { ...video.counts, [counter]: video.counts[counter] + (isOn ? 1 : -1) },
      };
    });
  }

  return useMutation({
    // Mutations of one scope run in order, so the last of several quick taps wins on the server too.
    scope: { id: `${reaction}:${videoId}` },
    mutationFn: (isOn: boolean) => api[isOn ? addMethod : removeMethod](videoId),
    onMutate: (isOn) => {
      if (isOn) playHaptic();
      applyReaction(isOn);
    },
    onError: (_error, isOn) => applyReaction(!isOn),
  }).mutate;
}

export function useUpdateVideo(videoId: string): UseMutationResult<Video, Error, VideoUpdate> {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: VideoUpdate) => api.updateVideo(videoId, changes),
    onSuccess: (video) => updateCachedVideo(queryClient, videoId, (cachedVideo) => ({ ...cachedVideo, ...video })),
  });
}

/** Returns a function that asks for confirmation and then deletes the video. */
export function useDeleteVideo(videoId: string): () => void {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const deletion = useMutation({
    mutationFn: () => api.deleteVideo(videoId),
    onSuccess: () => {
      removeCachedItems(queryClient, (item) => item.id === videoId);
      void queryClient.invalidateQueries({ queryKey: videoQueryKeys.byId(videoId) });
      void queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY });
      showToast('Video deleted');
    },
  });
  return () =>
    confirmAction({
      title: 'Delete this video?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      onConfirm: deletion.mutate,
    });
}
