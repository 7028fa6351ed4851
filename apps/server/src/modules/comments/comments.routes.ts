import { commentRoutes } from '@short-video/contract/comments';
import { handleRoute } from '../../infra/http/route-handler';
import { createComment } from './comment-creation.service';
import { deleteComment, listComments, listReplies, setCommentLike, setCommentPin } from './comments.service';

export const commentHandlers = [
  handleRoute(commentRoutes.listComments, (context, { viewerId, params, query }) =>
    listComments(context, { viewerId, videoId: params.id, query }),
  ),
  handleRoute(commentRoutes.listReplies, (context, { viewerId, params, query }) =>
    listReplies(context, { viewerId, commentId: params.id, query }),
  ),
  handleRoute(commentRoutes.createComment, (context, { viewerId, params, body }) =>
    createComment(context, { viewerId, videoId: params.id, body }),
  ),
  handleRoute(commentRoutes.deleteComment, (context, { viewerId, params }) =>
    deleteComment(context, { viewerId, commentId: params.id }),
  ),
  handleRoute(commentRoutes.likeComment, (context, { viewerId, params }) =>
    setCommentLike(context, { viewerId, commentId: params.id, isLiked: true }),
  ),
  handleRoute(commentRoutes.unlikeComment, (context, { viewerId, params }) =>
    setCommentLike(context, { viewerId, commentId: params.id, isLiked: false }),
  ),
  handleRoute(commentRoutes.pinComment, (context, { viewerId, params }) =>
    setCommentPin(context, { viewerId, commentId: params.id, isPinned: true }),
  ),
  handleRoute(commentRoutes.unpinComment, (context, { viewerId, params }) =>
    setCommentPin(context, { viewerId, commentId: params.id, isPinned: false }),
  ),
];
