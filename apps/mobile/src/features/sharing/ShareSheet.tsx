import { REMIX_TYPES } from '@short-video/contract/edit-spec';
import { getVideoPath } from '@short-video/contract/sharing';
import type { Video } from '@short-video/contract/videos';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { updateCachedVideo } from '../../queries/cache-updates';
import { useMe } from '../../session/MeProvider';
import type { MenuAction } from '../../ui/ActionMenu';
import { goBack } from '../../ui/go-back';
import { QueryView } from '../../ui/QueryView';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/Toast';
import { SendToChatRow } from '../messaging/SendToChatRow';
import { canRemixVideo, REMIX_OPTIONS } from '../studio/remix/remix-options';
import { useVideoActions } from '../video-overlay/use-video-menu';
import { useVideoQuery } from '../videos/video-queries';
import { ActionRow } from './ActionRow';
import { useLinkActions } from './use-link-actions';
import { useSaveToGallery } from './use-save-to-gallery';

function useRecordShare(videoId: string): () => void {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    // Only the server knows whether this user's share was counted before.
    mutationFn: async () => {
      await api.recordShare(videoId);
      return api.getVideo(videoId);
    },
    onSuccess: ({ counts }) => updateCachedVideo(queryClient, videoId, (video) => ({ ...video, counts })),
    // The link was shared even if the count fails.
    meta: { hasInlineError: true },
  }).mutate;
}

/** Only its author can save a video to the gallery. */
function useSaveActions({ id, authorId, mediaUrl }: Video): MenuAction[] {
  const { fileSystem } = useDependencies();
  const saveToGallery = useSaveToGallery();
  if (useMe().id !== authorId || mediaUrl === null) return [];

  const saveVideo = (): void => {
    showToast('Saving…');
    saveToGallery(() => fileSystem.downloadCacheFile(`${id}.mp4`, mediaUrl));
  };
  return [{ label: 'Save video', icon: 'download-outline', onPress: saveVideo }];
}

function listRemixActions(video: Video): MenuAction[] {
  return REMIX_TYPES.filter((type) => canRemixVideo(video, type)).map((type) => ({
    label: REMIX_OPTIONS[type].label,
    icon: REMIX_OPTIONS[type].icon,
    onPress: () => router.replace({ pathname: '/create', params: { remixType: type, sourceVideoId: video.id } }),
  }));
}

function closeSheetBefore(action: MenuAction): MenuAction {
  return {
    ...action,
    onPress: () => {
      goBack();
      action.onPress();
    },
  };
}

function ShareOptions({ video }: { video: Video }): ReactNode {
  const recordShare = useRecordShare(video.id);
  // iOS presents the system share sheet from this one, so this one closes afterwards.
  const linkActions = useLinkActions(getVideoPath(video.id), () => {
    recordShare();
    goBack();
  });
  const otherActions = [...useSaveActions(video), ...useVideoActions(video)];
  return (
    <>
      {video.audience !== 'everyone' && (
        <Text variant="caption" color="textMuted" isCentered>
          Only this video’s audience can open it.
        </Text>
      )}
      <SendToChatRow videoId={video.id} onSent={recordShare} />
      <ActionRow actions={[...linkActions, ...listRemixActions(video), ...otherActions.map(closeSheetBefore)]} />
    </>
  );
}

export function ShareSheet(): ReactNode {
  const { videoId } = useLocalSearchParams<{ videoId: string }>();
  const videoQuery = useVideoQuery(videoId);
  return (
    <Sheet title="Share">
      <QueryView query={videoQuery}>{(video) => <ShareOptions video={video} />}</QueryView>
    </Sheet>
  );
}
