import type { UserSummary } from '@short-video/contract/users';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useDependencies } from '../../dependencies/app-dependencies';
import { type MenuAction, showActionMenu } from '../../ui/ActionMenu';
import { confirmAction } from '../../ui/confirm-action';
import { showToast } from '../../ui/Toast';
import { useBlockUser } from '../blocks/use-block-user';
import { openReportSheet } from '../moderation/open-report-sheet';
import { liveQueryKeys } from './live-queries';

type Viewer = Pick<UserSummary, 'id' | 'name'>;

/** Returns the function that opens the actions on one person in the room. */
export function useViewerMenu(streamId: string, isHost: boolean): (viewer: Viewer, isMuted?: boolean) => void {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const blockUser = useBlockUser();
  const { mutate } = useMutation({
    mutationFn: ({ sendRequest, viewer }: { sendRequest: typeof api.banLiveViewer; viewer: Viewer; result: string }) =>
      sendRequest(streamId, viewer.id),
    onSuccess: (_response, { viewer, result }) => {
      showToast(`${viewer.name} ${result}.`);
      return queryClient.invalidateQueries({ queryKey: liveQueryKeys.viewers(streamId) });
    },
  });

  function listHostActions(viewer: Viewer, isMuted: boolean): MenuAction[] {
    const muteViewer = () => mutate({ sendRequest: api.muteLiveViewer, viewer, result: 'is muted' });
    const unmuteViewer = () => mutate({ sendRequest: api.unmuteLiveViewer, viewer, result: 'can comment again' });
    const confirmRemoval = () =>
      confirmAction({
        title: `Remove ${viewer.name}?`,
        message: 'They can’t come back to this LIVE.',
        confirmLabel: 'Remove',
        onConfirm: () => mutate({ sendRequest: api.banLiveViewer, viewer, result: 'was removed' }),
      });
    return [
      isMuted
        ? { label: 'Unmute comments', icon: 'chatbubble-outline', onPress: unmuteViewer }
        : { label: 'Mute comments', icon: 'volume-mute-outline', onPress: muteViewer },
      { label: 'Remove from LIVE', icon: 'exit-outline', isDestructive: true, onPress: confirmRemoval },
    ];
  }

  return (viewer, isMuted = false) =>
    showActionMenu(viewer.name, [
      // Leaving the room would pause the host's video.
      !isHost && { label: 'View profile', icon: 'person-outline', onPress: () => router.push(`/users/${viewer.id}`) },
      ...(isHost ? listHostActions(viewer, isMuted) : []),
      {
        label: 'Report',
        icon: 'flag-outline',
        onPress: () => openReportSheet({ targetType: 'user', targetId: viewer.id }, viewer.id),
      },
      { label: 'Block', icon: 'ban-outline', isDestructive: true, onPress: () => blockUser(viewer) },
    ]);
}
