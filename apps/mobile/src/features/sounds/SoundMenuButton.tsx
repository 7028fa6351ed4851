import type { Sound } from '@short-video/contract/sounds';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { removeCachedItems } from '../../queries/cache-updates';
import { useMe } from '../../session/MeProvider';
import { showActionMenu } from '../../ui/ActionMenu';
import { confirmAction } from '../../ui/confirm-action';
import { goBack } from '../../ui/go-back';
import { IconButton } from '../../ui/IconButton';
import { useSafetyActions } from '../blocks/use-safety-actions';

export function SoundMenuButton({ sound }: { sound: Sound }): ReactNode {
  const { id, owner, sourceVideoId } = sound;
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const isOwnTrack = useMe().id === owner.id && sourceVideoId === null;
  // A Sound is reported through its source video or its owner.
  const safetyActions = useSafetyActions(
    owner,
    sourceVideoId ? { targetType: 'video', targetId: sourceVideoId } : { targetType: 'user', targetId: owner.id },
  );
  const deletion = useMutation({
    mutationFn: () => api.deleteTrack(id),
    onSuccess: () => removeCachedItems(queryClient, (item) => item.id === id),
  });

  const confirmDeletion = (): void =>
    confirmAction({
      title: 'Delete this track?',
      message: 'Videos that already use it keep their audio.',
      confirmLabel: 'Delete',
      onConfirm: () => deletion.mutate(undefined, { onSuccess: goBack }),
    });
  const showMenu = (): void =>
    showActionMenu('Sound', [
      sourceVideoId !== null && {
        label: 'Watch the original video',
        icon: 'play-outline',
        onPress: () => router.push(`/videos/${sourceVideoId}`),
      },
      ...safetyActions,
      isOwnTrack && { label: 'Delete track', icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
    ]);
  return <IconButton icon="ellipsis-horizontal" label="Sound options" onPress={showMenu} />;
}
