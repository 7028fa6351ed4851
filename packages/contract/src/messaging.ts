import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineClientEvent, defineServerEvent } from './realtime';
import { defineRoute, idParamsSchema, idSchema, timestampSchema } from './route';
import { createRequiredTextSchema } from './text';
import { userSummarySchema } from './users';
import { videoSchema } from './videos';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_REQUEST_MESSAGE_COUNT = 3;
export const MAX_NEW_REQUESTS_PER_HOUR = 50;
export const MAX_VOICE_DURATION_SEC = 60;
const MAX_WAVEFORM_LENGTH = 200;

export const messagingErrorStatuses = {
  messaging_refused: 403,
  request_limit_reached: 403,
  request_text_only: 403,
} as const;

/** Levels from 0 to 1, evenly spaced over the recording. */
const waveformSchema = z.array(z.number().min(0).max(1)).min(1).max(MAX_WAVEFORM_LENGTH);

const callLogSchema = z.object({ kind: z.enum(['voice', 'video']), status: z.enum(['ended', 'declined', 'missed']) });
export type CallLog = z.infer<typeof callLogSchema>;

const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** The order of a conversation's messages. */
  sequence: z.number(),
  senderId: z.string(),
  recipientId: z.string(),
  type: z.enum(['text', 'emoji', 'gif', 'sticker', 'image', 'video', 'voice', 'shared_video', 'call_log']),
  /** The text, or the name of a bundled GIF or sticker. */
  body: z.string().nullable(),
  /** null for a video while `isProcessing`, and after its render fails. */
  mediaUrl: z.string().nullable(),
  coverUrl: z.string().nullable(),
  isProcessing: z.boolean(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationSec: z.number().nullable(),
  waveform: z.array(z.number()).nullable(),
  /** Of a `shared_video`. null when the caller may not see it. */
  video: videoSchema.nullable(),
  call: callLogSchema.nullable(),
  /** An unsent message has no content. */
  isUnsent: z.boolean(),
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const messagePageSchema = createPageSchema(messageSchema);

export const messageTextSchema = createRequiredTextSchema(MAX_MESSAGE_LENGTH);

const envelopeSchema = z.object({ id: idSchema, recipientId: idSchema });

export const newMessageSchema = z.discriminatedUnion('type', [
  envelopeSchema.extend({ type: z.enum(['text', 'emoji']), body: messageTextSchema }),
  envelopeSchema.extend({ type: z.enum(['gif', 'sticker']), body: z.string().regex(/^[\w-]{1,64}$/) }),
  envelopeSchema.extend({ type: z.enum(['image', 'video']), uploadId: idSchema }),
  envelopeSchema.extend({ type: z.literal('voice'), uploadId: idSchema, waveform: waveformSchema }),
  envelopeSchema.extend({ type: z.literal('shared_video'), videoId: idSchema }),
]);
export type NewMessage = z.infer<typeof newMessageSchema>;

const conversationStateSchema = z.enum(['request', 'accepted', 'declined']);
export type ConversationState = z.infer<typeof conversationStateSchema>;

const conversationSchema = z.object({
  id: z.string(),
  memberIds: z.array(z.string()),
  peer: userSummarySchema,
  /** The sender of a declined request still sees `request`. */
  state: conversationStateSchema,
  /** The sender of the first message. */
  requesterId: z.string(),
  isMuted: z.boolean(),
  unreadCount: z.number(),
  preview: z.string(),
  lastMessageAt: timestampSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationPageSchema = createPageSchema(conversationSchema);

/** The caller's relation to one user, whether or not they have a conversation yet. */
export const chatSchema = z.object({
  peer: userSummarySchema,
  conversation: conversationSchema.nullable(),
  /** What the caller may send next. */
  permission: z.enum(['any', 'text_only', 'limit_reached', 'refused']),
});
export type Chat = z.infer<typeof chatSchema>;

const conversationQuerySchema = pageQuerySchema.extend({
  /** `request` and `declined` list requests to the caller. The default adds the caller's own requests to `accepted`. */
  state: conversationStateSchema.optional(),
});
export type ConversationQueryInput = z.input<typeof conversationQuerySchema>;
export type ConversationQuery = z.output<typeof conversationQuerySchema>;

const unreadCountsSchema = z.object({ messages: z.number(), requests: z.number(), activity: z.number() });
export type UnreadCounts = z.infer<typeof unreadCountsSchema>;

/** `readerId` has read the messages from `senderId` up to `sequence`. */
const readReceiptSchema = z.object({
  readerId: z.string(),
  senderId: z.string(),
  sequence: z.number(),
  readAt: timestampSchema,
});
export type ReadReceipt = z.infer<typeof readReceiptSchema>;

const params = idParamsSchema;

export const messagingRoutes = {
  listConversations: defineRoute({
    method: 'GET',
    path: '/v1/conversations',
    query: conversationQuerySchema,
    response: conversationPageSchema,
  }),
  /** Newest first, as is `listChatMessages`. */
  listMessages: defineRoute({
    method: 'GET',
    path: '/v1/conversations/:id/messages',
    params,
    query: pageQuerySchema,
    response: messagePageSchema,
  }),
  acceptConversation: defineRoute({ method: 'PUT', path: '/v1/conversations/:id/accept', params }),
  declineConversation: defineRoute({ method: 'PUT', path: '/v1/conversations/:id/decline', params }),
  muteConversation: defineRoute({ method: 'PUT', path: '/v1/conversations/:id/mute', params }),
  unmuteConversation: defineRoute({ method: 'DELETE', path: '/v1/conversations/:id/mute', params }),
  markConversationRead: defineRoute({
    method: 'PUT',
    path: '/v1/conversations/:id/read',
    params,
    body: z.object({ sequence: z.int32().min(1) }),
  }),
  deleteConversation: defineRoute({ method: 'DELETE', path: '/v1/conversations/:id', params }),
  unsendMessage: defineRoute({ method: 'DELETE', path: '/v1/messages/:id', params }),
  getChat: defineRoute({ method: 'GET', path: '/v1/users/:id/chat', params, response: chatSchema }),
  listChatMessages: defineRoute({
    method: 'GET',
    path: '/v1/users/:id/chat/messages',
    params,
    query: pageQuerySchema,
    response: messagePageSchema,
  }),
  getUnreadCounts: defineRoute({ method: 'GET', path: '/v1/me/unread-counts', response: unreadCountsSchema }),
};

export const messagingEvents = {
  sendMessage: defineClientEvent({
    name: 'message:send',
    payload: newMessageSchema,
    response: z.object({ message: messageSchema }),
  }),
  sendTyping: defineClientEvent({ name: 'typing:send', payload: z.object({ recipientId: idSchema }) }),
  /** Goes to every device of both members, as do the next two. */
  messageReceived: defineServerEvent({ name: 'message:receive', payload: z.object({ message: messageSchema }) }),
  /** The message was unsent, or the render of its video ended. */
  messageUpdated: defineServerEvent({ name: 'message:update', payload: z.object({ message: messageSchema }) }),
  messagesRead: defineServerEvent({ name: 'message:read', payload: readReceiptSchema }),
  typingReceived: defineServerEvent({ name: 'typing:receive', payload: z.object({ senderId: z.string() }) }),
  /** The conversation with `peerId` was accepted, declined, muted, unmuted or deleted. */
  conversationUpdated: defineServerEvent({ name: 'conversation:update', payload: z.object({ peerId: z.string() }) }),
};
