import { ApiError } from '@short-video/contract/errors';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import { type InferResult, sql } from 'kysely';
import { encodeCursor } from '../../infra/database/cursor';
import type { QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import { fetchPage, limitToPage } from '../../infra/database/pagination';
import { isVisibleContent } from '../access/access.predicates';
import type { CommentParams } from './comments.repository';
import { getCommentColumns } from './comments.selections';

const NEWEST_FIRST = { sortColumn: 'comments.createdAt', sortType: 'time', idColumn: 'comments.id' } as const;

interface VideoCommentsParams {
  viewerId: string;
  videoId: string;
}

/** It does not check access to the video. */
function selectVisibleComments(context: QueryContext, viewerId: string) {
  return context.db
    .selectFrom('comments')
    .select(getCommentColumns(context, viewerId))
    .where(
      isVisibleContent(context, viewerId, {
        table: 'comments',
        authorIdColumn: 'comments.authorId',
        targetType: 'comment',
      }),
    );
}

export type CommentRow = InferResult<ReturnType<typeof selectVisibleComments>>[number];

function selectTopLevelComments(context: QueryContext, { viewerId, videoId }: VideoCommentsParams, isPinned: boolean) {
  return selectVisibleComments(context, viewerId)
    .where('videoId', '=', videoId)
    .where('parentId', 'is', null)
    .where('isPinned', '=', sql.lit(isPinned));
}

const selectComment = defineQuery((context, { viewerId, commentId }: CommentParams) =>
  selectVisibleComments(context, viewerId).where('id', '=', commentId),
);

const selectFirstPage = defineQuery((context, params: VideoCommentsParams, limit) => {
  const newestComments = limitToPage(selectTopLevelComments(context, params, false), { limit }, NEWEST_FIRST);
  return selectTopLevelComments(context, params, true)
    .unionAll(context.db.selectFrom(newestComments.as('newest')).selectAll())
    .orderBy('isPinned', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
});

/** It does not check access to the video. */
export async function requireCommentRow(context: QueryContext, params: CommentParams): Promise<CommentRow> {
  const [comment] = await selectComment(context, params);
  if (!comment) throw new ApiError('not_found', `commentId=${params.commentId} not found`);
  return comment;
}

/** The pinned comment precedes the first page. */
export async function fetchComments(
  context: QueryContext,
  { query, ...params }: VideoCommentsParams & { query: PageQuery },
): Promise<Page<CommentRow>> {
  if (query.cursor) return fetchPage(selectTopLevelComments(context, params, false), query, NEWEST_FIRST);

  const rows = await selectFirstPage(context, params, query.limit);
  const items = rows.slice(0, rows[0]?.isPinned ? query.limit + 1 : query.limit);
  const lastItem = rows.length > items.length ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? encodeCursor([lastItem.createdAt, lastItem.id]) : null };
}

export function fetchReplies(
  context: QueryContext,
  { viewerId, commentId, query }: CommentParams & { query: PageQuery },
): Promise<Page<CommentRow>> {
  const replies = selectVisibleComments(context, viewerId).where('parentId', '=', commentId);
  return fetchPage(replies, query, { ...NEWEST_FIRST, direction: 'asc' });
}
