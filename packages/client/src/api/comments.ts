import { commentRoutes, type NewComment } from '@short-video/contract/comments';
import type { PageQueryInput } from '@short-video/contract/pagination';
import type { SendRequest } from '../send-request';

export function createCommentsApi(sendRequest: SendRequest) {
  return {
    listComments: (videoId: string, query: PageQueryInput = {}) =>
      sendRequest(commentRoutes.listComments, { params: { id: videoId }, query }),
    listReplies: (id: string, query: PageQueryInput = {}) =>
      sendRequest(commentRoutes.listReplies, { params: { id }, query }),
    createComment: (videoId: string, body: NewComment) =>
      sendRequest(commentRoutes.createComment, { params: { id: videoId }, body }),
    deleteComment: (id: string) => sendRequest(commentRoutes.deleteComment, { params: { id } }),
    likeComment: (id: string) => sendRequest(commentRoutes.likeComment, { params: { id } }),
    unlikeComment: (id: string) => sendRequest(commentRoutes.unlikeComment, { params: { id } }),
    pinComment: (id: string) => sendRequest(commentRoutes.pinComment, { params: { id } }),
    unpinComment: (id: string) => sendRequest(commentRoutes.unpinComment, { params: { id } }),
  };
}
