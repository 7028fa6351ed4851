import type { Conversation } from '@short-video/contract/messaging';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useLocalDatabase } from '../../storage/local-database';
import { showActionMenu } from '../../ui/ActionMenu';
import { confirmAction } from '../../ui/confirm-action';
import { useBlockUser } from '../blocks/use-block-user';
import { useSafetyActions } from '../blocks/use-safety-actions';
import { refreshConversation } from './message-cache';
import { messagingQueryKeys } from './messaging-queries';
import { clearPersistedQuery } from './use-persisted-query';

interface ConversationActions {
  isPending: boolean;
  acceptRequest: () => void;
  declineRequest: () => void;
  blockPeer: () => void;
  showMenu: () => void;
}

/** `onRemoved` runs after an action that takes the conversation out of its list. */
export function useConversationActions(conversation: Conversation, onRemoved?: () => void): ConversationActions {
  const { id, peer, isMuted } = conversation;
  const { api } = useDependencies();
  const database = useLocalDatabase();
  const queryClient = useQueryClient();
  const blockUser = useBlockUser();
  const { mutate, isPending } = useMutation({
    mutationFn: (sendRequest: (conversationId: string) => Promise<void>) => sendRequest(id),
    onSuccess: () => void refreshConversation(queryClient, peer.id),
  });

  async function deleteConversation(): Promise<void> {
    await api.deleteConversation(id);
    await clearPersistedQuery(queryClient, database, messagingQueryKeys.messages(peer.id));
  }

  function confirmDeletion(): void {
    confirmAction({
      title: 'Delete this chat?',
      message: `It’s deleted for you only. ${peer.name} keeps their copy.`,
      confirmLabel: 'Delete',
      onConfirm: () => mutate(deleteConversation, { onSuccess: onRemoved }),
    });
  }

  const blockPeer = (): void => blockUser(peer, onRemoved);
  const safetyActions = useSafetyActions(peer, { targetType: 'user', targetId: peer.id }, onRemoved);

  return {
    isPending,
    blockPeer,
    acceptRequest: () => mutate(api.acceptConversation),
    declineRequest: () => mutate(api.declineConversation, { onSuccess: onRemoved }),
    showMenu: () =>
      showActionMenu(peer.name, [
        isMuted
          ? { label: 'Unmute', icon: 'notifications-outline', onPress: () => mutate(api.unmuteConversation) }
          : { label: 'Mute', icon: 'notifications-off-outline', onPress: () => mutate(api.muteConversation) },
        ...safetyActions,
        { label: 'Delete chat', icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
      ]),
  };
}
