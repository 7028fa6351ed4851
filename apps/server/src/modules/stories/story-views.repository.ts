import type { Page } from '@short-video/contract/pagination';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage } from '../../infra/database/pagination';
import { isVisibleUser } from '../access/access.predicates';
import { selectUserSummary, type UserSummaryRow } from '../access/access.selections';
import type { StoryListParams, StoryParams } from './stories.repository';

/** Idempotent. A trigger updates `stories.view_count`. */
export async function insertStoryView({ db, clock }: QueryContext, { viewerId, storyId }: StoryParams): Promise<void> {
  await db
    .insertInto('storyViews')
    .values({ storyId, viewerId, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The views by users whom `viewerId` may see, latest first. */
export function fetchStoryViews(
  context: QueryContext,
  { viewerId, storyId, query }: StoryParams & StoryListParams,
): Promise<Page<{ user: UserSummaryRow; createdAt: Date }>> {
  const views = context.db
    .selectFrom('storyViews')
    .select(['createdAt', selectUserSummary(viewerId, 'storyViews.viewerId').as('user')])
    .where('storyId', '=', storyId)
    .where(isVisibleUser(context, viewerId, 'storyViews.viewerId'));
  return fetchPage(views, query, {
    sortColumn: 'storyViews.createdAt',
    sortType: 'time',
    idColumn: 'storyViews.viewerId',
  });
}
