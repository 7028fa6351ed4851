import { formatMessagePreview } from '@short-video/contract/message-preview';
import type { CallLog, Conversation, ConversationState, Message } from '@short-video/contract/messaging';
import type { Video } from '@short-video/contract/videos';
import type { Context } from '../../context';
import { getMediaUrl } from '../media/media-urls';
import { createExcerpt } from '../notifications/excerpt';
import { toUserSummary } from '../users/users.mappers';
import type { ConversationRow } from './conversations.repository';
import type { MessageRow } from './messages.repository';

export type MessageWithState = MessageRow & { state: ConversationState };

/** `sharedVideos` holds the shared videos that the viewer may see. */
export function toMessage(context: Context, viewerId: string, row: MessageWithState, sharedVideos: Video[]): Message {
  const isReceiptVisible = row.state === 'accepted' || row.recipientId === viewerId;
  return {
    id: row.id,
    conversationId: row.conversationId,
    sequence: row.sequence,
    senderId: row.senderId,
    recipientId: row.recipientId,
    type: row.type,
    body: row.body,
    mediaUrl: row.mediaKey && getMediaUrl(context, row.mediaKey, viewerId),
    coverUrl: row.coverKey && getMediaUrl(context, row.coverKey, viewerId),
    isProcessing: row.pendingUploadId !== null,
    width: row.width,
    height: row.height,
    durationSec: row.durationSec,
    waveform: row.waveform,
    video: sharedVideos.find((video) => video.id === row.videoId) ?? null,
    call: row.call as CallLog | null,
    isUnsent: row.unsentAt !== null,
    createdAt: row.createdAt.toISOString(),
    readAt: isReceiptVisible && row.readAt ? row.readAt.toISOString() : null,
  };
}

function formatPreview({ lastMessage, userId }: ConversationRow): string {
  if (!lastMessage) return '';
  const prefix = lastMessage.senderId === userId && !lastMessage.call ? 'You: ' : '';
  return prefix + createExcerpt(formatMessagePreview(lastMessage));
}

export function toConversation(context: Context, row: ConversationRow): Conversation {
  const isDeclineConcealed = row.state === 'declined' && row.requesterId === row.userId;
  return {
    id: row.conversationId,
    memberIds: [row.userId, row.peerId],
    peer: toUserSummary(context, row.peer),
    state: isDeclineConcealed ? 'request' : row.state,
    requesterId: row.requesterId,
    isMuted: row.isMuted,
    unreadCount: row.unreadCount,
    preview: formatPreview(row),
    lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
  };
}
