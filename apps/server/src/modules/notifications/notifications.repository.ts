import { ApiError } from '@short-video/contract/errors';
import type { PreviewSource } from '@short-video/contract/message-preview';
import type { PageQuery } from '@short-video/contract/pagination';
import { type Expression, type InferResult, type Insertable, type RawBuilder, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import { fetchPage } from '../../infra/database/pagination';
import type { Notifications } from '../../infra/database/schema.generated';
import { buildEnqueueExpression } from '../../infra/jobs/job-queue';
import { isVisibleContent, isVisibleUser, isVisibleVideo } from '../access/access.predicates';
import { selectUserSummary, type UserSummaryRow } from '../access/access.selections';

const MAX_UNREAD_COUNT = 100;

/** Matches the condition of the partial indexes. */
const IS_ACTIVITY = sql<boolean>`notifications.type not in ('message', 'call')`;

type NewNotificationRow = Omit<Insertable<Notifications>, 'id' | 'deliveredAt' | 'readAt' | 'createdAt'>;

export interface DeliveryParams {
  notificationId: string;
  recipientId: string;
}

/** Also enqueues the delivery. It does neither when the group's latest actor repeats the action. */
export const upsertNotification = defineQuery(({ db, clock }, notification: NewNotificationRow) => {
  const { type, recipientId, actorId, groupKey, videoId, commentId, messageId, streamId, detail } = notification;
  return db
    .insertInto('notifications')
    .values({
      type,
      recipientId,
      actorId,
      groupKey,
      videoId,
      commentId,
      messageId,
      streamId,
      detail,
      createdAt: clock.now(),
    })
    .onConflict((conflict) =>
      conflict
        .columns(['recipientId', 'groupKey'])
        .doUpdateSet({
          actorId: sql`excluded.actor_id`,
          createdAt: sql`excluded.created_at`,
          readAt: null,
          // A group is pushed again only after the recipient has read it.
          deliveredAt: sql`case when notifications.read_at is null then notifications.delivered_at end`,
        })
        .whereRef('notifications.actorId', '<>', 'excluded.actorId'),
    )
    .returning((eb) => {
      const payload = jsonBuildObject({ notificationId: eb.ref('id'), recipientId: eb.ref('recipientId') });
      return buildEnqueueExpression('deliverNotification', payload).as('jobId');
    });
});

/** Leaves out a notification whose actor, video or comment the recipient may no longer see. */
function filterVisibleNotifications(context: QueryContext, recipientId: string) {
  const isVisibleComment = isVisibleContent(context, recipientId, {
    table: 'comments',
    authorIdColumn: 'comments.authorId',
    targetType: 'comment',
  });
  return context.db
    .selectFrom('notifications')
    .leftJoin('videos', 'videos.id', 'notifications.videoId')
    .leftJoin('comments', 'comments.id', 'notifications.commentId')
    .where('notifications.recipientId', '=', recipientId)
    .where(
      sql<boolean>`(notifications.actor_id is null or ${isVisibleUser(context, recipientId, 'notifications.actorId')})`,
    )
    .where(sql<boolean>`(notifications.video_id is null or ${isVisibleVideo(context, recipientId)})`)
    .where(sql<boolean>`(notifications.comment_id is null or ${isVisibleComment})`);
}

function selectNotifications(context: QueryContext, recipientId: string) {
  return filterVisibleNotifications(context, recipientId).select([
    'notifications.id',
    'notifications.type',
    'notifications.recipientId',
    'notifications.actorId',
    'notifications.videoId',
    'notifications.streamId',
    'notifications.detail',
    'notifications.deliveredAt',
    'notifications.readAt',
    'notifications.createdAt',
    'videos.coverKey',
    'comments.text as commentText',
    selectUserSummary(recipientId, 'notifications.actorId').$castTo<UserSummaryRow | null>().as('actor'),
    sql<number | null>`(select like_count from video_stats where video_id = notifications.video_id)`.as('likeCount'),
    sql<PreviewSource | null>`(
      select json_build_object('type', type, 'body', body, 'call', call, 'isUnsent', unsent_at is not null)
      from messages where id = notifications.message_id
    )`.as('message'),
  ]);
}

export type NotificationRow = InferResult<ReturnType<typeof selectNotifications>>[number];

function isTypeDisabled(recipientId: string, type: Expression<unknown>): RawBuilder<boolean> {
  return sql`exists (
    select from disabled_notification_types disabled where disabled.user_id = ${recipientId} and disabled.type = ${type}
  )`;
}

const selectNotification = defineQuery((context, { notificationId, recipientId }: DeliveryParams) =>
  selectNotifications(context, recipientId)
    .select(isTypeDisabled(recipientId, sql.ref('notifications.type')).as('isDisabled'))
    .where('notifications.id', '=', notificationId),
);

export async function findNotification(context: QueryContext, params: DeliveryParams) {
  const [row] = await selectNotification(context, params);
  return row;
}

interface MessageParties {
  actorId: string;
  recipientId: string;
}

const selectMessageDeliveryInfo = defineQuery(({ db }, { actorId, recipientId }: MessageParties) =>
  db
    .selectFrom('users')
    .select([
      selectUserSummary(recipientId, 'users.id').as('actor'),
      isTypeDisabled(recipientId, sql.lit('message')).as('isDisabled'),
      sql<string[]>`array(
        select session_id from push_tokens join sessions on sessions.id = session_id where user_id = ${recipientId}
      )`.as('pushSessionIds'),
    ])
    .where('id', '=', actorId),
);

export async function getMessageDeliveryInfo(context: QueryContext, parties: MessageParties) {
  const [deliveryInfo] = await selectMessageDeliveryInfo(context, parties);
  if (!deliveryInfo) throw new ApiError('not_found', `userId=${parties.actorId} not found`);
  return deliveryInfo;
}

export function fetchActivity(context: QueryContext, recipientId: string, query: PageQuery) {
  return fetchPage(selectNotifications(context, recipientId).where(IS_ACTIVITY), query, {
    sortColumn: 'notifications.createdAt',
    sortType: 'time',
    idColumn: 'notifications.id',
  });
}

export async function countUnreadActivity(context: QueryContext, recipientId: string): Promise<number> {
  const rows = await filterVisibleNotifications(context, recipientId)
    .select(sql`1`.as('one'))
    .where(IS_ACTIVITY)
    .where('notifications.readAt', 'is', null)
    .limit(sql.lit(MAX_UNREAD_COUNT))
    .execute();
  return rows.length;
}

export async function markActivityRead({ db, clock }: QueryContext, recipientId: string, until: Date): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ readAt: clock.now() })
    .where('recipientId', '=', recipientId)
    .where(IS_ACTIVITY)
    .where('readAt', 'is', null)
    .where('createdAt', '<=', until)
    .execute();
}

export const markDelivered = defineQuery(({ db, clock }, { notificationId }: { notificationId: string }) =>
  db.updateTable('notifications').set({ deliveredAt: clock.now() }).where('id', '=', notificationId),
);

export async function deleteMessageNotification({ db }: QueryContext, messageId: string): Promise<void> {
  await db.deleteFrom('notifications').where('messageId', '=', messageId).execute();
}

export async function deleteNotificationsBefore({ db }: QueryContext, time: Date): Promise<void> {
  await db.deleteFrom('notifications').where('createdAt', '<', time).execute();
}
