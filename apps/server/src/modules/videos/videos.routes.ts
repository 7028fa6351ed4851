import { videoRoutes } from '@short-video/contract/videos';
import { handleRoute } from '../../infra/http/route-handler';
import { requireVisibleVideo } from '../access/access.repository';
import { createMediaRoute } from '../media/media.routes';
import { likeVideo, saveVideo, unlikeVideo, unsaveVideo } from './reactions.service';
import { listHashtagVideos, listReactedVideos, listUserVideos, suggestHashtags } from './video-lists.service';
import { createVideo, deleteVideo, getVideo, updateVideo } from './videos.service';

export const videoHandlers = [
  handleRoute(videoRoutes.createVideo, (context, { viewerId, body }) => createVideo(context, { viewerId, body })),
  handleRoute(videoRoutes.getVideo, (context, { viewerId, params }) =>
    getVideo(context, { viewerId, videoId: params.id }),
  ),
  handleRoute(videoRoutes.updateVideo, (context, { viewerId, params, body }) =>
    updateVideo(context, { viewerId, videoId: params.id, body }),
  ),
  handleRoute(videoRoutes.deleteVideo, (context, { viewerId, params }) =>
    deleteVideo(context, { viewerId, videoId: params.id }),
  ),
  handleRoute(videoRoutes.likeVideo, (context, { viewerId, params }) =>
    likeVideo(context, { viewerId, videoId: params.id }),
  ),
  handleRoute(videoRoutes.unlikeVideo, (context, { viewerId, params }) =>
    unlikeVideo(context, { viewerId, videoId: params.id }),
  ),
  handleRoute(videoRoutes.saveVideo, (context, { viewerId, params }) =>
    saveVideo(context, { viewerId, videoId: params.id }),
  ),
  handleRoute(videoRoutes.unsaveVideo, (context, { viewerId, params }) =>
    unsaveVideo(context, { viewerId, videoId: params.id }),
  ),
  handleRoute(videoRoutes.listUserVideos, (context, { viewerId, params, query }) =>
    listUserVideos(context, { viewerId, userId: params.id, query }),
  ),
  handleRoute(videoRoutes.listLikedVideos, (context, { viewerId, query }) =>
    listReactedVideos(context, { viewerId, table: 'likes', query }),
  ),
  handleRoute(videoRoutes.listSavedVideos, (context, { viewerId, query }) =>
    listReactedVideos(context, { viewerId, table: 'saves', query }),
  ),
  handleRoute(videoRoutes.listHashtagVideos, (context, { viewerId, params, query }) =>
    listHashtagVideos(context, { viewerId, hashtag: params.name, query }),
  ),
  handleRoute(videoRoutes.suggestHashtags, (context, { query }) => suggestHashtags(context, query.prefix)),
];

export const registerVideoMediaRoute = createMediaRoute('videos', (context, { viewerId, resourceId }) =>
  requireVisibleVideo(context, { viewerId, videoId: resourceId }),
);
