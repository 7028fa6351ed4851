import { ApiError } from '@short-video/contract/errors';
import type { ReportTarget, ReportTargetType } from '@short-video/contract/moderation';
import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { isInAudience, isVisibleContent, isVisibleUser, isVisibleVideo } from '../access/access.predicates';
import { isVisibleStory } from '../stories/stories.repository';
import type { StoredEvidence } from './evidence';

type TargetRow = StoredEvidence & { authorId: string };
type SelectTarget = (
  context: QueryContext,
  viewerId: string,
  targetId: string,
) => {
  forShare: () => { executeTakeFirst: () => Promise<TargetRow | undefined> };
};

const CONTENT_TABLES = {
  video: 'videos',
  comment: 'comments',
  stream: 'liveStreams',
  message: 'messages',
  listing: 'listings',
  story: 'stories',
} as const;

/** For each target type, the query of a target that the viewer may report. */
const TARGET_QUERIES: Record<ReportTargetType, SelectTarget> = {
  video: (context, viewerId, targetId) =>
    context.db
      .selectFrom('videos')
      .select(['authorId', 'caption as text', 'coverKey as imageKey', 'mediaKey as videoKey'])
      .where('id', '=', targetId)
      .where(isVisibleVideo(context, viewerId)),

  comment: (context, viewerId, targetId) =>
    context.db
      .selectFrom('comments')
      .select(['authorId', 'text'])
      .where('id', '=', targetId)
      .where(
        isVisibleContent(context, viewerId, {
          table: 'comments',
          authorIdColumn: 'comments.authorId',
          targetType: 'comment',
        }),
      )
      .where(
        sql<boolean>`exists (select from videos where id = comments.video_id and ${isVisibleVideo(context, viewerId)})`,
      ),

  // The viewer's own block does not prevent a report.
  user: (context, viewerId, targetId) =>
    context.db
      .selectFrom('users')
      .select([
        'id as authorId',
        'photoKey as imageKey',
        sql<string>`array_to_string(array[name, '@' || handle, nullif(bio, '')] || links, chr(10))`.as('text'),
      ])
      .where('id', '=', targetId)
      .where(
        sql<boolean>`(
          ${isVisibleUser(context, viewerId, 'users.id')}
          or exists (select from blocks where blocker_id = ${viewerId} and blocked_id = users.id)
        )`,
      ),

  stream: (context, viewerId, targetId) =>
    context.db
      .selectFrom('liveStreams as streams')
      .select(['hostId as authorId', 'title as text'])
      .where('id', '=', targetId)
      .where(isInAudience(context, viewerId, { audienceColumn: 'streams.audience', authorIdColumn: 'streams.hostId' }))
      .where(
        isVisibleContent(context, viewerId, {
          table: 'streams',
          authorIdColumn: 'streams.hostId',
          targetType: 'stream',
        }),
      ),

  // A received message can be reported whoever has blocked whom since.
  message: ({ db }, viewerId, targetId) =>
    db
      .selectFrom('messages')
      .select([
        'senderId as authorId',
        sql<string>`case when type in ('text', 'emoji') then body else concat_ws(' ', '[' || type || ']', body, video_id) end`.as(
          'text',
        ),
        sql<string | null>`case type when 'image' then media_key else cover_key end`.as('imageKey'),
        sql<string | null>`case type when 'video' then media_key end`.as('videoKey'),
        sql<string | null>`case type when 'voice' then media_key end`.as('audioKey'),
      ])
      .where((eb) => eb.and({ id: targetId, recipientId: viewerId, unsentAt: null, removedAt: null })),

  listing: (context, viewerId, targetId) =>
    context.db
      .selectFrom('listings')
      .select([
        'sellerId as authorId',
        'imageKey',
        sql<string>`concat_ws(chr(10), title, price_text, external_url)`.as('text'),
      ])
      .where('id', '=', targetId)
      .where(
        isVisibleContent(context, viewerId, {
          table: 'listings',
          authorIdColumn: 'listings.sellerId',
          targetType: 'listing',
        }),
      ),

  story: (context, viewerId, targetId) =>
    context.db
      .selectFrom('stories')
      .select(['authorId', 'coverKey as imageKey', 'mediaKey as videoKey', sql.lit('').as('text')])
      .where('id', '=', targetId)
      .where(isVisibleStory(context, viewerId)),
};

/** Locks the target, so that its files are not deleted before the transaction has copied them. */
export async function requireReportableTarget(
  transaction: QueryContext,
  { viewerId, targetType, targetId }: ReportTarget & { viewerId: string },
): Promise<TargetRow> {
  const target = await TARGET_QUERIES[targetType](transaction, viewerId, targetId).forShare().executeTakeFirst();
  if (!target) throw new ApiError('not_found', `targetType=${targetType} with targetId=${targetId} not found`);
  return target;
}

/** Changes nothing for an account, which reports never hide, or for content that its author has deleted. */
export async function updateContentVisibility(
  { db }: QueryContext,
  { targetType, targetId }: ReportTarget,
  changes: { hiddenAt: Date | null; removedAt?: Date | null },
): Promise<void> {
  if (targetType === 'user') return;
  await db.updateTable(CONTENT_TABLES[targetType]).set(changes).where('id', '=', targetId).execute();
}

export async function restoreSound({ db }: QueryContext, soundId: string): Promise<void> {
  await db.updateTable('sounds').set({ removedAt: null }).where('id', '=', soundId).execute();
}

export async function restrictVideosForTeen({ db }: QueryContext, authorId: string): Promise<void> {
  await db
    .updateTable('videos')
    .set({ latitude: null, longitude: null, duetOn: false, stitchOn: false })
    .where('authorId', '=', authorId)
    .execute();
}
