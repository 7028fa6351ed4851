import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { selectUserSummary } from '../access/access.selections';

/** The columns of `comments` for `toComment`. */
export function getCommentColumns({ clock }: QueryContext, viewerId: string) {
  const isLiked = sql<boolean>`exists (select from comment_likes where comment_id = comments.id and user_id = ${viewerId})`;
  const isSubscriber = sql<boolean>`exists (
    select from subscriptions
    where subscriber_id = comments.author_id and renews_at > ${clock.now()}
      and creator_id = (select author_id from videos where videos.id = comments.video_id)
  )`;
  return [
    'id',
    'videoId',
    'parentId',
    'authorId',
    'text',
    'isPinned',
    'createdAt',
    'likeCount',
    'replyCount',
    selectUserSummary(viewerId, 'comments.authorId').as('author'),
    isLiked.as('isLiked'),
    isSubscriber.as('isSubscriber'),
  ] as const;
}
