import { findMentions, MAX_NOTIFIED_MENTIONS } from '@short-video/contract/mentions';
import type { UserSummary } from '@short-video/contract/users';
import type { Context } from '../../context';
import { createNotification } from '../notifications/notifications.service';
import { listUserIdsByHandles, listUsersByHandlePrefix } from './mentions.repository';
import { toUserSummary } from './users.mappers';

interface MentionParams {
  actorId: string;
  /** A caption, or with `commentId` a comment. */
  text: string;
  videoId: string;
  commentId?: string;
  /** Users who already get another notification of this text. */
  excludedUserIds?: string[];
}

export async function notifyMentionedUsers(
  transaction: Context,
  { text, excludedUserIds = [], ...notification }: MentionParams,
): Promise<void> {
  const handles = [...new Set(findMentions(text).map((mention) => mention.handle))].slice(0, MAX_NOTIFIED_MENTIONS);
  if (handles.length === 0) return;

  const userIds = await listUserIdsByHandles(transaction, { viewerId: notification.actorId, handles });
  for (const recipientId of userIds.filter((id) => !excludedUserIds.includes(id))) {
    await createNotification(transaction, { ...notification, type: 'mention', recipientId });
  }
}

export async function suggestMentions(
  context: Context,
  params: { viewerId: string; prefix: string },
): Promise<{ items: UserSummary[] }> {
  const rows = await listUsersByHandlePrefix(context, params);
  return { items: rows.map((row) => toUserSummary(context, row)) };
}
