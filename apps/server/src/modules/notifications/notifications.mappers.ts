import { formatMessagePreview, type PreviewSource } from '@short-video/contract/message-preview';
import type { Notification } from '@short-video/contract/notifications';
import type { Context } from '../../context';
import { getMediaUrl } from '../media/media-urls';
import { toUserSummary } from '../users/users.mappers';
import { createExcerpt } from './excerpt';
import type { NotificationRow } from './notifications.repository';

type Content = Pick<Notification, 'text' | 'targetPath'>;

function formatLikeText(likeCount: number): string {
  const otherCount = likeCount - 1;
  if (otherCount < 1) return 'liked your video';
  return `and ${otherCount.toLocaleString('en')} ${otherCount === 1 ? 'other' : 'others'} liked your video`;
}

function appendExcerpt(text: string, quotedText: string | null): string {
  return quotedText ? `${text}: ${createExcerpt(quotedText)}` : text;
}

export function getMessageContent(senderId: string | null, message: PreviewSource | null): Content {
  return { text: message ? createExcerpt(formatMessagePreview(message)) : '', targetPath: `/chats/${senderId}` };
}

function getContent(row: NotificationRow): Content {
  const profilePath = `/users/${row.actorId}`;
  const videoPath = `/videos/${row.videoId}`;
  const commentsPath = `${videoPath}/comments`;
  switch (row.type) {
    case 'message':
      return getMessageContent(row.actorId, row.message);
    case 'like':
      return { text: formatLikeText(row.likeCount ?? 0), targetPath: videoPath };
    case 'comment':
      return { text: appendExcerpt('commented', row.commentText), targetPath: commentsPath };
    case 'reply':
      return { text: appendExcerpt('replied to your comment', row.commentText), targetPath: commentsPath };
    case 'mention':
      return {
        text: appendExcerpt('mentioned you', row.commentText),
        targetPath: row.commentText === null ? videoPath : commentsPath,
      };
    case 'follow':
      return { text: 'started following you', targetPath: profilePath };
    case 'follow_request':
      return { text: 'asked to follow you', targetPath: '/follow-requests' };
    case 'follow_accepted':
      return { text: 'accepted your follow request', targetPath: profilePath };
    case 'call':
      return { text: 'is calling you', targetPath: `/chats/${row.actorId}` };
    case 'live_start':
      return { text: appendExcerpt('went live', row.detail), targetPath: `/live/${row.streamId}` };
    case 'gift':
      return { text: appendExcerpt('sent you a gift', row.detail), targetPath: '/wallet' };
    case 'subscription':
      return { text: 'subscribed to you', targetPath: profilePath };
    case 'badge':
      return { text: `Your request for the verified badge was ${row.detail}`, targetPath: '/badge-request' };
    case 'moderation':
      return { text: row.detail ?? 'There’s a new notice about your account', targetPath: '/notices' };
  }
}

export function toNotification(context: Context, row: NotificationRow): Notification {
  return {
    ...getContent(row),
    id: row.id,
    type: row.type,
    actor: row.actor && toUserSummary(context, row.actor),
    coverUrl: row.coverKey && getMediaUrl(context, row.coverKey, row.recipientId),
    isRead: row.readAt !== null,
    createdAt: row.createdAt.toISOString(),
  };
}
