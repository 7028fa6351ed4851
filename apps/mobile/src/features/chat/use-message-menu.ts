import { useMutation, useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useDependencies } from '../../dependencies/app-dependencies';
import { showActionMenu } from '../../ui/ActionMenu';
import { playHaptic } from '../../ui/haptics';
import { showErrorToast } from '../../ui/Toast';
import { refreshQueries } from '../messaging/message-cache';
import { messagingQueryKeys } from '../messaging/messaging-queries';
import { useOutbox } from '../messaging/OutboxProvider';
import { openReportSheet } from '../moderation/open-report-sheet';
import type { ChatItem } from './chat-items';

/** Returns the function that opens a message's menu. */
export function useMessageMenu({ message, isMine, outboxEntry }: ChatItem): () => void {
  const { id, type, body, senderId, recipientId, createdAt } = message;
  const { api, sharing } = useDependencies();
  const queryClient = useQueryClient();
  const outbox = useOutbox();
  const { mutate: unsendMessage } = useMutation({
    mutationFn: () => api.unsendMessage(id),
    onSuccess: () => refreshQueries(queryClient, messagingQueryKeys.messages(recipientId)),
  });

  const isText = type === 'text' || type === 'emoji';
  const isQueued = outboxEntry !== undefined;
  const copyText = (): void => void sharing.copyText(body ?? '');
  const deleteQueuedMessage = (): void => void outbox.deleteMessage(id).catch(showErrorToast);
  const reportMessage = (): void => openReportSheet({ targetType: 'message', targetId: id }, senderId);

  return () => {
    playHaptic();
    showActionMenu(dayjs(createdAt).format('MMM D, h:mm A'), [
      isText && { label: 'Copy', icon: 'copy-outline', onPress: copyText },
      isQueued && { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteQueuedMessage },
      isMine &&
        !isQueued && { label: 'Unsend', icon: 'arrow-undo-outline', isDestructive: true, onPress: unsendMessage },
      !isMine && { label: 'Report', icon: 'flag-outline', onPress: reportMessage },
    ]);
  };
}
