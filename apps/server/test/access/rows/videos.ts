import { randomUUID } from 'node:crypto';
import { feedRoutes } from '@short-video/contract/feed';
import { uploadRoutes } from '@short-video/contract/uploads';
import { videoRoutes } from '@short-video/contract/videos';
import { uploadBytes } from '../../../dev/signed-in-user';
import { createClip } from '../../factories/clips';
import { createPublishedVideo } from '../../factories/videos';
import type { AccessRow } from '../access-row';

const requestOwnerVideo =
  (body?: object) =>
  async ({ owner }) => {
    const video = await createPublishedVideo({ author: owner, caption: '#access' });
    return { params: { id: video.id, name: 'access' }, body };
  };

async function requestPostOfOwnerUpload({ owner }) {
  const uploadId = await uploadBytes(owner.api, 'video', await createClip());
  return { body: { id: randomUUID(), caption: '', editSpec: { segments: [{ uploadId, speedFactor: 1 }] } } };
}

async function requestRenewalOfOwnerUpload({ owner }) {
  const body = { id: randomUUID(), mediaType: 'video', byteCount: 10 };
  await owner.api.createUpload(body);
  return { body };
}

async function likeAndSaveOwnerVideo({ owner, caller }) {
  const video = await createPublishedVideo({ author: owner });
  await Promise.all([caller.api.likeVideo(video.id), caller.api.saveVideo(video.id)]);
  return {};
}

export const rows: AccessRow[] = [
  { route: videoRoutes.listLikedVideos, createRequest: likeAndSaveOwnerVideo, unrelated: 200, blocked: 200 },
  { route: videoRoutes.listSavedVideos, createRequest: likeAndSaveOwnerVideo, unrelated: 200, blocked: 200 },
  { route: uploadRoutes.createUpload, createRequest: requestRenewalOfOwnerUpload, unrelated: 409, blocked: 409 },
  { route: videoRoutes.createVideo, createRequest: requestPostOfOwnerUpload, unrelated: 422, blocked: 422 },
  { route: videoRoutes.getVideo, createRequest: requestOwnerVideo(), unrelated: 200, blocked: 404 },
  { route: videoRoutes.updateVideo, createRequest: requestOwnerVideo({ caption: 'x' }), unrelated: 404, blocked: 404 },
  { route: videoRoutes.deleteVideo, createRequest: requestOwnerVideo(), unrelated: 404, blocked: 404 },
  { route: videoRoutes.likeVideo, createRequest: requestOwnerVideo(), unrelated: 204, blocked: 404 },
  { route: videoRoutes.unlikeVideo, createRequest: requestOwnerVideo(), unrelated: 204, blocked: 404 },
  { route: videoRoutes.saveVideo, createRequest: requestOwnerVideo(), unrelated: 204, blocked: 404 },
  { route: videoRoutes.unsaveVideo, createRequest: requestOwnerVideo(), unrelated: 204, blocked: 404 },
  {
    route: videoRoutes.listUserVideos,
    createRequest: ({ owner }) => ({ params: { id: owner.id } }),
    unrelated: 200,
    blocked: 404,
  },
  { route: videoRoutes.listHashtagVideos, createRequest: requestOwnerVideo(), unrelated: 200, blocked: 200 },
  {
    route: videoRoutes.suggestHashtags,
    createRequest: () => ({ query: { prefix: 'a' } }),
    unrelated: 200,
    blocked: 200,
  },
  { route: feedRoutes.getForYouFeed, createRequest: requestOwnerVideo(), unrelated: 200, blocked: 200 },
  { route: feedRoutes.getFollowingFeed, createRequest: requestOwnerVideo(), unrelated: 200, blocked: 200 },
  { route: feedRoutes.recordView, createRequest: requestOwnerVideo({ watchedMs: 3000 }), unrelated: 204, blocked: 404 },
];
