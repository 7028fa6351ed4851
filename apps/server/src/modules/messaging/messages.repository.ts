import { ApiError } from '@short-video/contract/errors';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import { type Insertable, type RawBuilder, type Selectable, sql, type Updateable } from 'kysely';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../../infra/database/cursor';
import type { QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import { getRowLimit } from '../../infra/database/pagination';
import type { Messages } from '../../infra/database/schema.generated';
import { isVisibleContent, isVisibleUser, type ViewerId } from '../access/access.predicates';

export type MessageRow = Selectable<Messages>;
export type NewMessageRow = Omit<
  Insertable<Messages>,
  'sequence' | 'coverKey' | 'unsentAt' | 'hiddenAt' | 'removedAt' | 'createdAt'
>;

interface Member {
  userId: string;
  conversationId: string;
  deletedSequence: number;
}

interface MessageParams {
  viewerId: ViewerId;
  messageId: string;
}

export function isVisibleMessage(context: QueryContext, viewerId: ViewerId): RawBuilder<boolean> {
  return isVisibleContent(context, viewerId, {
    table: 'messages',
    authorIdColumn: 'messages.senderId',
    targetType: 'message',
  });
}

const insertMessageRow = defineQuery(({ db, clock }, message: NewMessageRow & { unreadIncrement: number }) => {
  const { conversationId, recipientId, unreadIncrement } = message;
  return db
    .with('conversation', (query) =>
      query
        .updateTable('conversations')
        .set({ lastSequence: sql`last_sequence + 1` })
        .where('id', '=', conversationId)
        .returning(['lastSequence', 'state']),
    )
    .with('member', (query) =>
      query
        .updateTable('conversationMembers')
        .set({
          lastMessageAt: clock.now(),
          unreadCount: sql`unread_count + case when user_id = ${recipientId} then ${unreadIncrement} else 0 end`,
        })
        .where('conversationId', '=', conversationId)
        .returning(['userId', 'isMuted', 'isSilentRequest']),
    )
    .with('message', (query) =>
      query
        .insertInto('messages')
        .values({
          id: message.id,
          conversationId,
          sequence: sql`(select last_sequence from conversation)`,
          senderId: message.senderId,
          recipientId,
          requestHash: message.requestHash,
          type: message.type,
          body: message.body,
          pendingUploadId: message.pendingUploadId,
          mediaKey: message.mediaKey,
          width: message.width,
          height: message.height,
          durationSec: message.durationSec,
          waveform: message.waveform,
          videoId: message.videoId,
          call: message.call,
          readAt: message.readAt,
          createdAt: clock.now(),
        })
        .returningAll(),
    )
    .selectFrom(['message', 'conversation', 'member'])
    .selectAll('message')
    .select(['conversation.state', 'member.isMuted', 'member.isSilentRequest'])
    .where('member.userId', '=', recipientId);
});

/** Appends the message to its conversation. The result includes the recipient's settings for that conversation. */
export async function insertMessage(context: QueryContext, message: NewMessageRow) {
  const [row] = await insertMessageRow(context, { ...message, unreadIncrement: message.readAt ? 0 : 1 });
  if (!row) throw new ApiError('not_found', `conversationId=${message.conversationId} not found`);
  return row;
}

function selectMessageWithState({ db }: QueryContext, messageId: string) {
  return db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .selectAll('messages')
    .select('conversations.state')
    .where('messages.id', '=', messageId);
}

const selectStoredMessage = defineQuery((context, { messageId }: { messageId: string }) =>
  selectMessageWithState(context, messageId),
);

/** Applies no access check. */
export async function findStoredMessage(context: QueryContext, messageId: string) {
  const [message] = await selectStoredMessage(context, { messageId });
  return message;
}

/** Finds a message for a member of its conversation who may see it and has not deleted it. */
export function findVisibleMessage(context: QueryContext, { viewerId, messageId }: MessageParams) {
  return selectMessageWithState(context, messageId)
    .innerJoin('conversationMembers as member', 'member.conversationId', 'messages.conversationId')
    .where('member.userId', '=', viewerId)
    .whereRef('messages.sequence', '>', 'member.deletedSequence')
    .where(isVisibleUser(context, viewerId, 'member.peerId'))
    .where(isVisibleMessage(context, viewerId))
    .executeTakeFirst();
}

export async function requireVisibleMessage(context: QueryContext, params: MessageParams): Promise<MessageRow> {
  const message = await findVisibleMessage(context, params);
  if (!message) throw new ApiError('not_found', `messageId=${params.messageId} not found`);
  return message;
}

function filterHistory(context: QueryContext, member: Member) {
  return context.db
    .selectFrom('messages')
    .where('conversationId', '=', member.conversationId)
    .where('sequence', '>', member.deletedSequence)
    .where(isVisibleMessage(context, member.userId));
}

/** The cursor is the sequence alone. With the id as a tie-breaker, PostgreSQL would sort the whole conversation. */
export async function fetchMessages(
  context: QueryContext,
  member: Member,
  { cursor, limit }: PageQuery,
): Promise<Page<MessageRow>> {
  let query = filterHistory(context, member).selectAll().orderBy('sequence', 'desc').limit(getRowLimit(limit));
  if (cursor) query = query.where('sequence', '<', decodeCursor(cursor, z.int32()));

  const rows = await query.execute();
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encodeCursor(items.at(-1)?.sequence) : null };
}

export async function countUnreadMessages(context: QueryContext, member: Member): Promise<number> {
  const { unreadCount } = await filterHistory(context, member)
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('recipientId', '=', member.userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return unreadCount;
}

export async function markMessagesRead(
  { db }: QueryContext,
  member: Member,
  { sequence, readAt }: { sequence: number; readAt: Date },
): Promise<void> {
  await db
    .updateTable('messages')
    .set({ readAt })
    .where('conversationId', '=', member.conversationId)
    .where('recipientId', '=', member.userId)
    .where('sequence', '>', member.deletedSequence)
    .where('sequence', '<=', sequence)
    .where('readAt', 'is', null)
    .execute();
}

export async function clearMessageContent({ db, clock }: QueryContext, messageId: string): Promise<void> {
  await db
    .updateTable('messages')
    .set({
      unsentAt: clock.now(),
      body: null,
      pendingUploadId: null,
      mediaKey: null,
      coverKey: null,
      width: null,
      height: null,
      durationSec: null,
      waveform: null,
      videoId: null,
    })
    .where('id', '=', messageId)
    .execute();
}

/** Returns false when the message was unsent, deleted or rendered in the meantime. */
export async function completePendingVideo(
  { db }: QueryContext,
  messageId: string,
  files: Pick<Updateable<Messages>, 'mediaKey' | 'coverKey'> | null,
): Promise<boolean> {
  const result = await db
    .updateTable('messages')
    .set({ ...files, pendingUploadId: null })
    .where('id', '=', messageId)
    .where('pendingUploadId', 'is not', null)
    .executeTakeFirst();
  return result.numUpdatedRows === 1n;
}
