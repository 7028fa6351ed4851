import type { Selectable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { insertIfAbsent } from '../../infra/database/insert-if-absent';
import type { Comments } from '../../infra/database/schema.generated';

export interface CommentParams {
  viewerId: string;
  commentId: string;
}

type NewCommentRow = Pick<Selectable<Comments>, 'id' | 'videoId' | 'authorId' | 'parentId' | 'requestHash' | 'text'>;

/** Returns false when the id exists. A trigger updates the counters. */
export function insertComment({ db, clock }: QueryContext, comment: NewCommentRow): Promise<boolean> {
  return insertIfAbsent(db.insertInto('comments').values({ ...comment, createdAt: clock.now() }));
}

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
