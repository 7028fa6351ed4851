import type { Selectable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import type { Comments } from '../../infra/database/schema.generated';
import { getCommentColumns } from './comments.selections';

export interface CommentParams {
  viewerId: string;
  commentId: string;
}

type NewCommentRow = Pick<Selectable<Comments>, 'id' | 'videoId' | 'authorId' | 'parentId' | 'requestHash' | 'text'>;

/** Returns no row when the id exists. A trigger updates the counters. */
export const insertComment = defineQuery(
  (context, { id, videoId, authorId, parentId, requestHash, text }: NewCommentRow) =>
    context.db
      .insertInto('comments')
      .values({ id, videoId, authorId, parentId, requestHash, text, createdAt: context.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning(getCommentColumns(context, authorId)),
);

/** Applies no access check. */
export function findStoredComment({ db }: QueryContext, commentId: string) {
  return db
    .selectFrom('comments')
    .innerJoin('videos', 'videos.id', 'comments.videoId')
    .selectAll('comments')
    .select('videos.authorId as videoAuthorId')
    .where('comments.id', '=', commentId)
    .executeTakeFirst();
}

export async function deleteStoredComment({ db }: QueryContext, commentId: string): Promise<void> {
  await db.deleteFrom('comments').where('id', '=', commentId).execute();
}

export async function clearPinnedComment({ db }: QueryContext, videoId: string): Promise<void> {
  await db
    .updateTable('comments')
    .set({ isPinned: false })
    .where('videoId', '=', videoId)
    .where((eb) => eb.ref('isPinned'))
    .execute();
}

export async function updateCommentPin({ db }: QueryContext, commentId: string, isPinned: boolean): Promise<void> {
  await db.updateTable('comments').set({ isPinned }).where('id', '=', commentId).execute();
}

export async function insertCommentLike({ db }: QueryContext, { viewerId, commentId }: CommentParams): Promise<void> {
  await db
    .insertInto('commentLikes')
    .values({ commentId, userId: viewerId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteCommentLike({ db }: QueryContext, { viewerId, commentId }: CommentParams): Promise<void> {
  await db.deleteFrom('commentLikes').where('commentId', '=', commentId).where('userId', '=', viewerId).execute();
}
