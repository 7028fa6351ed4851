import type { Comment } from '@short-video/contract/comments';
import type { Context } from '../../context';
import { toUserSummary } from '../users/users.mappers';
import type { CommentRow } from './comment-lists.repository';

export function toComment(context: Context, row: CommentRow): Comment {
  return {
    id: row.id,
    videoId: row.videoId,
    parentId: row.parentId,
    authorId: row.authorId,
    author: toUserSummary(context, row.author),
    text: row.text,
    status: 'visible',
    isPinned: row.isPinned,
    isLiked: row.isLiked,
    isSubscriber: row.isSubscriber,
    counts: { likes: row.likeCount, replies: row.replyCount },
    createdAt: row.createdAt.toISOString(),
  };
}
