import { ApiError } from '@short-video/contract/errors';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import { MAX_STORY_VIEWER_ID_COUNT, STORY_INSIGHTS_LIFETIME_HOURS } from '@short-video/contract/stories';
import { type InferResult, type Insertable, type RawBuilder, type Selectable, sql } from 'kysely';
import { addMs, HOUR_MS } from '../../infra/clock';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage } from '../../infra/database/pagination';
import type { Stories } from '../../infra/database/schema.generated';
import { isInAudience, isVisibleContent, isVisibleUser } from '../access/access.predicates';
import { selectUserSummary, type UserSummaryRow } from '../access/access.selections';

export type StoredStory = Selectable<Stories>;
export type StoryIds = Pick<StoredStory, 'id' | 'authorId'>;

export interface StoryParams {
  viewerId: string;
  storyId: string;
}

export interface StoryListParams {
  viewerId: string;
  query: PageQuery;
}

const NEWEST_FIRST = { sortColumn: 'stories.expiresAt', sortType: 'time', idColumn: 'stories.id' } as const;

export function createStoryNotFoundError(storyId: string): ApiError {
  return new ApiError('not_found', `storyId=${storyId} not found`);
}

/** A story that expired at or before this time is outdated: its author has lost the insights too. */
function getOutdatedExpiry({ clock }: QueryContext): Date {
  return addMs(clock.now(), -STORY_INSIGHTS_LIFETIME_HOURS * HOUR_MS);
}

/** The row of `stories` is published and unexpired, and the viewer may watch it. */
export function isVisibleStory(context: QueryContext, viewerId: string): RawBuilder<boolean> {
  const authorIdColumn = 'stories.authorId';
  return sql`(
    stories.status = 'published'
    and stories.expires_at > ${context.clock.now()}
    and ${isInAudience(context, viewerId, { audienceColumn: 'stories.audience', authorIdColumn })}
    and ${isVisibleContent(context, viewerId, { table: 'stories', authorIdColumn, targetType: 'story' })}
  )`;
}

function isOwnStory(context: QueryContext, viewerId: string): RawBuilder<boolean> {
  return sql`(stories.author_id = ${viewerId} and stories.expires_at > ${getOutdatedExpiry(context)})`;
}

function isSeenStory(viewerId: string): RawBuilder<boolean> {
  return sql`(
    stories.author_id = ${viewerId}
    or exists (select from story_views where story_id = stories.id and viewer_id = ${viewerId})
  )`;
}

/** Null unless the viewer is the author. */
function selectLatestViewerIds(context: QueryContext, viewerId: string): RawBuilder<string[] | null> {
  return sql`case when stories.author_id = ${viewerId} then array(
    select viewer_id from story_views
    where story_id = stories.id and ${isVisibleUser(context, viewerId, 'storyViews.viewerId')}
    order by story_views.created_at desc, viewer_id desc limit ${sql.lit(MAX_STORY_VIEWER_ID_COUNT)}
  ) end`;
}

function selectStories(context: QueryContext, viewerId: string) {
  return context.db
    .selectFrom('stories')
    .select(['id', 'status', 'audience', 'durationSec', 'width', 'height', 'mediaKey', 'coverKey', 'viewCount'])
    .select(['removedAt', 'createdAt', 'expiresAt', selectLatestViewerIds(context, viewerId).as('viewerIds')])
    .select([selectUserSummary(viewerId, 'stories.authorId').as('author'), isSeenStory(viewerId).as('isSeen')]);
}

export type StoryRow = InferResult<ReturnType<typeof selectStories>>[number];

/** The author gets the story in every status, until it is outdated. */
export function requireStoryRow(context: QueryContext, { viewerId, storyId }: StoryParams): Promise<StoryRow> {
  return selectStories(context, viewerId)
    .where('id', '=', storyId)
    .where((eb) => eb.or([isOwnStory(context, viewerId), isVisibleStory(context, viewerId)]))
    .executeTakeFirstOrThrow(() => createStoryNotFoundError(storyId));
}

export function requireOwnStory(context: QueryContext, { viewerId, storyId }: StoryParams): Promise<StoryIds> {
  return context.db
    .selectFrom('stories')
    .select(['id', 'authorId'])
    .where('id', '=', storyId)
    .where(isOwnStory(context, viewerId))
    .executeTakeFirstOrThrow(() => createStoryNotFoundError(storyId));
}

export function fetchUserStories(
  context: QueryContext,
  { viewerId, userId, query }: StoryListParams & { userId: string },
): Promise<Page<StoryRow>> {
  const stories = selectStories(context, viewerId)
    .where('authorId', '=', userId)
    .where(isVisibleStory(context, viewerId));
  return fetchPage(stories, query, { ...NEWEST_FIRST, direction: 'asc' });
}

export function fetchOwnStories(context: QueryContext, { viewerId, query }: StoryListParams): Promise<Page<StoryRow>> {
  return fetchPage(selectStories(context, viewerId).where(isOwnStory(context, viewerId)), query, NEWEST_FIRST);
}

export function fetchStoryAuthors(
  context: QueryContext,
  { viewerId, query }: StoryListParams,
): Promise<Page<{ author: UserSummaryRow; hasUnseenStory: boolean }>> {
  const hasUnseenStory = sql<boolean>`not bool_and(visible_stories.is_seen)`;
  const visibleStories = context.db
    .selectFrom('follows')
    .innerJoin('stories', 'stories.authorId', 'follows.followeeId')
    .select(['stories.authorId', 'stories.createdAt', isSeenStory(viewerId).as('isSeen')])
    .where('follows.followerId', '=', viewerId)
    .where(isVisibleStory(context, viewerId));
  const authors = context.db
    .selectFrom(visibleStories.as('visibleStories'))
    .select([
      'authorId',
      hasUnseenStory.as('hasUnseenStory'),
      // The added year sorts every author with an unseen story before the others.
      sql<Date>`max(created_at) + (${hasUnseenStory})::integer * interval '1 year'`.as('sortTime'),
    ])
    .groupBy('authorId');
  return fetchPage(
    context.db
      .selectFrom(authors.as('authors'))
      .select(['hasUnseenStory', selectUserSummary(viewerId, 'authors.authorId').as('author')]),
    query,
    { sortColumn: 'authors.sortTime', sortType: 'time', idColumn: 'authors.authorId' },
  );
}

/** In ascending order. */
export async function listActiveExpiries({ db, clock }: QueryContext, authorId: string): Promise<Date[]> {
  const rows = await db
    .selectFrom('stories')
    .select('expiresAt')
    .where('authorId', '=', authorId)
    .where('expiresAt', '>', clock.now())
    .orderBy('expiresAt')
    .execute();
  return rows.map((row) => row.expiresAt);
}

export async function insertStory({ db }: QueryContext, story: Insertable<Stories>): Promise<void> {
  await db.insertInto('stories').values(story).execute();
}

/** Applies no access check. Inside a transaction, it locks the row. */
export function findStoredStory({ db }: QueryContext, storyId: string): Promise<StoredStory | undefined> {
  return db.selectFrom('stories').selectAll().where('id', '=', storyId).forNoKeyUpdate().executeTakeFirst();
}

export async function markStoryPublished(
  { db }: QueryContext,
  storyId: string,
  { mediaKey, coverKey }: Pick<StoredStory, 'mediaKey' | 'coverKey'>,
): Promise<void> {
  await db.updateTable('stories').set({ mediaKey, coverKey, status: 'published' }).where('id', '=', storyId).execute();
}

export async function deleteStoredStory({ db }: QueryContext, storyId: string): Promise<void> {
  await db.deleteFrom('stories').where('id', '=', storyId).execute();
}

export function listOutdatedStories(context: QueryContext): Promise<StoryIds[]> {
  return context.db
    .selectFrom('stories')
    .select(['id', 'authorId'])
    .where('expiresAt', '<=', getOutdatedExpiry(context))
    .execute();
}
