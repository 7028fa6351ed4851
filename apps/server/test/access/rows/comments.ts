import { randomUUID } from 'node:crypto';
import { commentRoutes } from '@short-video/contract/comments';
import { sharingRoutes } from '@short-video/contract/sharing';
import { postComment } from '../../factories/comments';
import { createPublishedVideo } from '../../factories/videos';
import type { AccessRow } from '../access-row';

async function requestOwnerVideo({ owner }) {
  return { params: { id: (await createPublishedVideo({ author: owner })).id } };
}

async function requestNewComment({ owner }) {
  return { ...(await requestOwnerVideo({ owner })), body: { id: randomUUID(), text: 'Hello' } };
}

/** The video belongs to a third user, so only the author of the comment decides access. */
async function requestOwnerComment({ owner }) {
  return { params: { id: (await postComment(owner, await createPublishedVideo())).id } };
}

export const rows: AccessRow[] = [
  { route: commentRoutes.listComments, createRequest: requestOwnerVideo, unrelated: 200, blocked: 404 },
  { route: commentRoutes.createComment, createRequest: requestNewComment, unrelated: 200, blocked: 404 },
  { route: commentRoutes.listReplies, createRequest: requestOwnerComment, unrelated: 200, blocked: 404 },
  { route: commentRoutes.likeComment, createRequest: requestOwnerComment, unrelated: 204, blocked: 404 },
  { route: commentRoutes.unlikeComment, createRequest: requestOwnerComment, unrelated: 204, blocked: 404 },
  { route: commentRoutes.deleteComment, createRequest: requestOwnerComment, unrelated: 404, blocked: 404 },
  { route: commentRoutes.pinComment, createRequest: requestOwnerComment, unrelated: 404, blocked: 404 },
  { route: commentRoutes.unpinComment, createRequest: requestOwnerComment, unrelated: 404, blocked: 404 },
  { route: sharingRoutes.recordShare, createRequest: requestOwnerVideo, unrelated: 204, blocked: 404 },
];
