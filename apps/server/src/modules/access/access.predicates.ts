/**
 * The access policy, as SQL conditions. Every list, lookup, media request and realtime event uses them.
 * A `viewerId` of null is an anonymous caller. `table` and `…Column` parameters name parts of the outer query.
 */
import { type RawBuilder, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import type { ReportTargetType } from '../../infra/database/schema.generated';

export type ViewerId = string | null;
type Condition = RawBuilder<boolean>;

/** The user is neither suspended nor pending deletion. */
export function isActiveUser({ clock }: QueryContext, userIdColumn: string): Condition {
  return sql`(
    select account.deletion_requested_at is null
      and (account.suspended_at is null or account.suspended_until <= ${clock.now()}) is true
    from users account where account.id = ${sql.ref(userIdColumn)}
  )`;
}

/** Neither the viewer nor the user blocks the other. */
export function isUnblockedUser(viewerId: ViewerId, userIdColumn: string): Condition {
  // An uncorrelated subquery is evaluated once per statement.
  return sql`${sql.ref(userIdColumn)} not in (
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all select blocker_id from blocks where blocked_id = ${viewerId}
  )`;
}

export function isVisibleUser(context: QueryContext, viewerId: ViewerId, userIdColumn: string): Condition {
  if (viewerId === null) return isActiveUser(context, userIdColumn);
  return sql`(${isUnblockedUser(viewerId, userIdColumn)} and ${isActiveUser(context, userIdColumn)})`;
}

export function isFollowing(viewerId: ViewerId, userIdColumn: string): Condition {
  // Without `offset 0`, PostgreSQL can read all follows of the viewer, which may be thousands, to check a few rows.
  return sql`exists (
    select from follows viewer_follow
    where viewer_follow.follower_id = ${viewerId} and viewer_follow.followee_id = ${sql.ref(userIdColumn)}
    offset 0
  )`;
}

export function isSubscribed({ clock }: QueryContext, viewerId: ViewerId, creatorIdColumn: string): Condition {
  return sql`exists (
    select from subscriptions viewer_subscription
    where viewer_subscription.subscriber_id = ${viewerId}
      and viewer_subscription.creator_id = ${sql.ref(creatorIdColumn)}
      and viewer_subscription.renews_at > ${clock.now()}
  )`;
}

export function isInAudience(
  context: QueryContext,
  viewerId: ViewerId,
  { audienceColumn, authorIdColumn }: { audienceColumn: string; authorIdColumn: string },
): Condition {
  const audience = sql.ref(audienceColumn);
  if (viewerId === null) return sql`${audience} = 'everyone'`;
  return sql`(
    ${audience} = 'everyone'
    or ${sql.ref(authorIdColumn)} = ${viewerId}
    or (${audience} = 'followers' and ${isFollowing(viewerId, authorIdColumn)})
    or (${audience} = 'subscribers' and ${isSubscribed(context, viewerId, authorIdColumn)})
  )`;
}

interface ReportableContent {
  /** Has the columns `id`, `hidden_at` and `removed_at`. */
  table: string;
  authorIdColumn: string;
  targetType: ReportTargetType;
}

/**
 * The author is visible, and the content is not removed, reported by the viewer or hidden pending review.
 * Its author still sees hidden content.
 */
export function isVisibleContent(
  context: QueryContext,
  viewerId: ViewerId,
  { table, authorIdColumn, targetType }: ReportableContent,
): Condition {
  const content = sql.table(table);
  const isAvailable = sql`${content}.removed_at is null and ${isVisibleUser(context, viewerId, authorIdColumn)}`;
  if (viewerId === null) return sql`(${isAvailable} and ${content}.hidden_at is null)`;
  return sql`(
    ${isAvailable}
    and (${content}.hidden_at is null or ${sql.ref(authorIdColumn)} = ${viewerId})
    and ${content}.id not in (
      select target_id from reports where reporter_id = ${viewerId} and target_type = ${sql.lit(targetType)}
    )
  )`;
}

/**
 * Evaluates `selection` on `remix_source`, the source of the video in `table`. Gives null unless that source is
 * public, and neither a block nor the viewer's own report hides it from the viewer.
 */
export function selectFromRemixSource<Value>(
  context: QueryContext,
  viewerId: ViewerId,
  { table, selection }: { table: string; selection: RawBuilder<Value> },
): RawBuilder<Value | null> {
  const source = { table: 'remixSource', authorIdColumn: 'remixSource.authorId', targetType: 'video' } as const;
  return sql`(
    select ${selection} from videos remix_source
    where remix_source.id = ${sql.table(table)}.remix_source_id
      and remix_source.audience = 'everyone'
      and remix_source.hidden_at is null
      and ${isVisibleContent(context, viewerId, source)}
  )`;
}

/** The row of `table` is a published video that the viewer may watch. */
export function isVisibleVideo(context: QueryContext, viewerId: ViewerId, table = 'videos'): Condition {
  const authorIdColumn = `${table}.authorId`;
  const hasVisibleSource = selectFromRemixSource(context, viewerId, { table, selection: sql`true` });
  return sql`(
    ${sql.table(table)}.status = 'published'
    and ${isInAudience(context, viewerId, { audienceColumn: `${table}.audience`, authorIdColumn })}
    and ${isVisibleContent(context, viewerId, { table, authorIdColumn, targetType: 'video' })}
    and (${sql.table(table)}.remix_type is null or ${hasVisibleSource} is true)
  )`;
}
