/** The users and videos that lists of every module return, as the viewer sees them. */
import type { FollowState, UserSummary } from '@short-video/contract/users';
import type { RemixSource } from '@short-video/contract/videos';
import { type InferResult, type RawBuilder, sql } from 'kysely';
import type { Database, QueryContext } from '../../infra/database/database';
import { selectSoundSummary } from '../sounds/sounds.selections';
import { isFollowing, isVisibleVideo, selectFromRemixSource, type ViewerId } from './access.predicates';

export type UserSummaryRow = Omit<UserSummary, 'photoUrl'> & { photoKey: string | null };

function selectFollowState(viewerId: ViewerId, userIdColumn: string): RawBuilder<FollowState> {
  return sql`case
    when ${isFollowing(viewerId, userIdColumn)} then 'following'
    when exists (
      select from follow_requests where follower_id = ${viewerId} and followee_id = ${sql.ref(userIdColumn)}
    ) then 'requested'
    else 'none'
  end`;
}

/** A JSON column for `toUserSummary`. It applies no access check. */
export function selectUserSummary(viewerId: ViewerId, userIdColumn: string): RawBuilder<UserSummaryRow> {
  return sql`(
    select json_build_object(
      'id', summary.id, 'handle', summary.handle, 'name', summary.name, 'photoKey', summary.photo_key,
      'verified', summary.verified, 'followState', ${selectFollowState(viewerId, 'summary.id')}
    )
    from users summary where summary.id = ${sql.ref(userIdColumn)}
  )`;
}

function selectRemixSource(context: QueryContext, viewerId: ViewerId): RawBuilder<RemixSource | null> {
  const selection = sql<RemixSource>`json_build_object(
    'id', remix_source.id, 'authorId', remix_source.author_id,
    'authorHandle', (select handle from users where id = remix_source.author_id)
  )`;
  return selectFromRemixSource(context, viewerId, { table: 'videos', selection });
}

/** The columns for `toVideo`. It applies no access check. `db` can carry a common table expression. */
export function selectVideos(context: QueryContext, viewerId: ViewerId, db: Pick<Database, 'selectFrom'> = context.db) {
  return db
    .selectFrom('videos')
    .innerJoin('videoStats', 'videoStats.videoId', 'videos.id')
    .select([
      'videos.id',
      'videos.status',
      'videos.caption',
      'videos.hashtags',
      'videos.audience',
      'videos.commentsOn',
      'videos.duetOn',
      'videos.stitchOn',
      'videos.remixType',
      'videos.latitude',
      'videos.longitude',
      'videos.durationSec',
      'videos.width',
      'videos.height',
      'videos.mediaKey',
      'videos.coverKey',
      'videos.hiddenAt',
      'videos.removedAt',
      'videos.createdAt',
      'videoStats.viewCount',
      'videoStats.likeCount',
      'videoStats.commentCount',
      'videoStats.saveCount',
      'videoStats.shareCount',
      selectUserSummary(viewerId, 'videos.authorId').as('author'),
      selectSoundSummary(context, viewerId, 'videos.soundId').as('sound'),
      selectRemixSource(context, viewerId).as('remixSource'),
      sql<boolean>`exists (select from likes where video_id = videos.id and user_id = ${viewerId})`.as('isLiked'),
      sql<boolean>`exists (select from saves where video_id = videos.id and user_id = ${viewerId})`.as('isSaved'),
    ]);
}

export type VideoRow = InferResult<ReturnType<typeof selectVideos>>[number];

/** The start of every query that lists videos. */
export function selectVisibleVideos(context: QueryContext, viewerId: ViewerId) {
  return selectVideos(context, viewerId).where(isVisibleVideo(context, viewerId));
}

/** Keeps the videos of `videoIds`, in that order. */
export function filterByIds(videos: ReturnType<typeof selectVideos>, videoIds: string[]) {
  return videos
    .where('videos.id', '=', sql<string>`any(${videoIds})`)
    .orderBy(sql`array_position(${videoIds}, videos.id)`);
}
