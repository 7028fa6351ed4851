import { ApiError } from '@short-video/contract/errors';
import type { PreviewSource } from '@short-video/contract/message-preview';
import type { ConversationQuery, ConversationState } from '@short-video/contract/messaging';
import { type InferResult, sql, type Updateable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import { fetchPage } from '../../infra/database/pagination';
import type { ConversationMembers, Mailbox } from '../../infra/database/schema.generated';
import { isFollowing, isVisibleUser } from '../access/access.predicates';
import { selectUserSummary } from '../access/access.selections';
import { getAgeBand } from '../access/age';
import { isVisibleMessage } from './messages.repository';

const MAX_COUNTED_CONVERSATIONS = 100;

const ADDRESSEE_MAILBOXES: Record<ConversationState, Mailbox> = {
  accepted: 'inbox',
  request: 'requests',
  declined: 'declined',
};

export interface PeerParams {
  viewerId: string;
  peerId: string;
}

export interface ConversationParams {
  viewerId: string;
  conversationId: string;
}

/** Throws the same `not_found` for a missing user and for one whom the viewer may not see. */
export async function requireRecipient(context: QueryContext, { viewerId, peerId }: PeerParams) {
  if (peerId === viewerId) throw new ApiError('self_not_allowed', `recipientId=${peerId} is the caller`);
  const user = await context.db
    .selectFrom('users')
    .select([
      'id',
      'birthDate',
      'messagePermission',
      selectUserSummary(viewerId, 'users.id').as('summary'),
      isFollowing(viewerId, 'users.id').as('isFollowedBySender'),
      sql<boolean>`exists (
        select from follows where follower_id = users.id and followee_id = ${viewerId}
      )`.as('followsSender'),
    ])
    .where('id', '=', peerId)
    .where(isVisibleUser(context, viewerId, 'users.id'))
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `userId=${peerId} not found`));
  return { ...user, ageBand: getAgeBand(context, user) };
}

/** The viewer's conversations with users whom the viewer may see. */
function selectMemberships(context: QueryContext, viewerId: string) {
  return context.db
    .selectFrom('conversationMembers as member')
    .innerJoin('conversations', 'conversations.id', 'member.conversationId')
    .selectAll('member')
    .select(['conversations.state', 'conversations.requesterId', 'conversations.lastSequence'])
    .where('member.userId', '=', viewerId)
    .where(isVisibleUser(context, viewerId, 'member.peerId'));
}

export type Membership = InferResult<ReturnType<typeof selectMemberships>>[number];

const selectMembership = defineQuery((context, { viewerId, peerId }: PeerParams) =>
  selectMemberships(context, viewerId)
    .innerJoin('users as peer', 'peer.id', 'member.peerId')
    .select(['peer.birthDate', isFollowing(viewerId, 'peer.id').as('isFollowedBySender')])
    .where('member.peerId', '=', peerId),
);

/** `recipient` is included so that a message in an accepted conversation needs no other query for its permission. */
export async function findMembership(context: QueryContext, params: PeerParams) {
  const [row] = await selectMembership(context, params);
  if (!row) return undefined;
  const { birthDate, isFollowedBySender, ...membership } = row;
  return { ...membership, recipient: { ageBand: getAgeBand(context, { birthDate }), isFollowedBySender } };
}

export function requireMembership(context: QueryContext, { viewerId, conversationId }: ConversationParams) {
  return selectMemberships(context, viewerId)
    .where('member.conversationId', '=', conversationId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `conversationId=${conversationId} not found`));
}

function selectConversations(context: QueryContext, viewerId: string) {
  return selectMemberships(context, viewerId).select([
    selectUserSummary(viewerId, 'member.peerId').as('peer'),
    sql<(PreviewSource & { senderId: string }) | null>`(
      select json_build_object(
        'senderId', sender_id, 'type', type, 'body', body, 'call', call, 'isUnsent', unsent_at is not null
      )
      from messages
      where messages.conversation_id = member.conversation_id
        and sequence > member.deleted_sequence
        and ${isVisibleMessage(context, viewerId)}
      order by sequence desc limit 1
    )`.as('lastMessage'),
  ]);
}

export type ConversationRow = InferResult<ReturnType<typeof selectConversations>>[number];

export function findConversation(context: QueryContext, { viewerId, peerId }: PeerParams) {
  return selectConversations(context, viewerId).where('member.peerId', '=', peerId).executeTakeFirst();
}

export function fetchConversations(context: QueryContext, viewerId: string, query: ConversationQuery) {
  const conversations = selectConversations(context, viewerId)
    .where('member.mailbox', '=', ADDRESSEE_MAILBOXES[query.state ?? 'accepted'])
    .where('member.lastMessageAt', 'is not', null)
    .$if(query.state === 'accepted', (inbox) => inbox.where('conversations.state', '=', 'accepted'));
  return fetchPage(conversations, query, {
    sortColumn: 'member.lastMessageAt',
    sortType: 'time',
    idColumn: 'member.conversationId',
  });
}

interface NewConversation {
  requesterId: string;
  addresseeId: string;
  state: ConversationState;
  isSilentRequest: boolean;
}

/** Returns the conversationId. */
export async function insertConversation(
  { db, clock }: QueryContext,
  { requesterId, addresseeId, state, isSilentRequest }: NewConversation,
): Promise<string> {
  const { id: conversationId } = await db
    .insertInto('conversations')
    .values({ requesterId, addresseeId, state, createdAt: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('conversationMembers')
    .values([
      { conversationId, userId: requesterId, peerId: addresseeId, mailbox: 'inbox' },
      {
        conversationId,
        userId: addresseeId,
        peerId: requesterId,
        mailbox: ADDRESSEE_MAILBOXES[state],
        isSilentRequest,
      },
    ])
    .execute();
  return conversationId;
}

export async function updateConversationState(
  { db }: QueryContext,
  conversationId: string,
  state: 'accepted' | 'declined',
): Promise<void> {
  const { addresseeId } = await db
    .updateTable('conversations')
    .set({ state })
    .where('id', '=', conversationId)
    .returning('addresseeId')
    .executeTakeFirstOrThrow();
  await updateMember(
    { db },
    { conversationId, viewerId: addresseeId },
    { mailbox: ADDRESSEE_MAILBOXES[state], isSilentRequest: false },
  );
}

export async function updateMember(
  { db }: Pick<QueryContext, 'db'>,
  { viewerId, conversationId }: ConversationParams,
  update: Updateable<ConversationMembers>,
): Promise<void> {
  await db
    .updateTable('conversationMembers')
    .set(update)
    .where('conversationId', '=', conversationId)
    .where('userId', '=', viewerId)
    .execute();
}

/** The conversations that count toward the viewer's badge. */
export function listUnreadMemberships(context: QueryContext, viewerId: string) {
  return context.db
    .selectFrom('conversationMembers')
    .select(['mailbox', 'unreadCount'])
    .where('userId', '=', viewerId)
    .where(sql<boolean>`unread_count > 0 and not is_muted and not is_silent_request and mailbox <> 'declined'`)
    .where(isVisibleUser(context, viewerId, 'conversationMembers.peerId'))
    .limit(sql.lit(MAX_COUNTED_CONVERSATIONS))
    .execute();
}
