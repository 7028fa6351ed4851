import type { Comment } from '@short-video/contract/comments';
import type { Context } from '../../context';
import { toUserSummary } from '../users/users.mappers';
import type { CommentRow } from './comment-lists.repository';

export function toComment(
  context: Context,
  { author, likeCount, replyCount, createdAt, ...fields }: CommentRow,
): Comment {
  return {
    ...fields,
    author: toUserSummary(context, author),
    status: 'visible',
    counts: { likes: likeCount, replies: replyCount },
    createdAt: createdAt.toISOString(),
  };
}
