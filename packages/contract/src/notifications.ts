import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineClientEvent, defineServerEvent } from './realtime';
import { defineRoute, timestampSchema } from './route';
import { userSummarySchema } from './users';

/** The Android channel that the app creates and that every push names. */
export const ANDROID_CHANNEL_ID = 'default';

export const notificationTypeSchema = z.enum([
  'message',
  'like',
  'comment',
  'reply',
  'mention',
  'follow',
  'follow_request',
  'follow_accepted',
  'call',
  'live_start',
  'gift',
  'subscription',
  'badge',
  'moderation',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

/** A route of the app, such as `/videos/ID`. It cannot be another site or app. */
export const targetPathSchema = z.string().regex(/^\/\w[\w/?=&-]*$/);

const notificationSchema = z.object({
  id: z.string(),
  type: notificationTypeSchema,
  /** null for a staff decision. */
  actor: userSummarySchema.nullable(),
  /** Shown after the actor's name, such as "and 2 others liked your video". */
  text: z.string(),
  coverUrl: z.string().nullable(),
  targetPath: targetPathSchema,
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

/** With `isSilent`, lists update and no banner shows. */
const notificationEventSchema = z.object({ notification: notificationSchema, isSilent: z.boolean() });
export type NotificationEvent = z.infer<typeof notificationEventSchema>;

const pushTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  /** APNs takes the token in the request path, so its characters are restricted. */
  token: z.string().regex(/^[\w:-]{1,1024}$/),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

const typeParamsSchema = z.object({ type: notificationTypeSchema });

export const notificationRoutes = {
  /** The Activity list: every type except `message` and `call`. */
  listNotifications: defineRoute({
    method: 'GET',
    path: '/v1/notifications',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  }),
  markNotificationsRead: defineRoute({
    method: 'PUT',
    path: '/v1/notifications/read',
    /** `until` is the `createdAt` of the newest notification that the user has seen. */
    body: z.object({ until: z.iso.datetime() }),
  }),
  getNotificationSettings: defineRoute({
    method: 'GET',
    path: '/v1/me/notification-settings',
    response: z.object({ disabledTypes: z.array(notificationTypeSchema) }),
  }),
  enableNotificationType: defineRoute({
    method: 'PUT',
    path: '/v1/me/notification-settings/:type',
    params: typeParamsSchema,
  }),
  disableNotificationType: defineRoute({
    method: 'DELETE',
    path: '/v1/me/notification-settings/:type',
    params: typeParamsSchema,
  }),
  setPushToken: defineRoute({ method: 'PUT', path: '/v1/me/push-token', body: pushTokenSchema }),
};

export const notificationEvents = {
  /** A socket counts as being in the foreground until it says otherwise. */
  setPresence: defineClientEvent({ name: 'presence:set', payload: z.object({ isForeground: z.boolean() }) }),
  notificationReceived: defineServerEvent({ name: 'notification:receive', payload: notificationEventSchema }),
};
