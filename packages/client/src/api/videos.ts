import type { PageQueryInput } from '@short-video/contract/pagination';
import { type NewVideo, videoRoutes, type VideoUpdate } from '@short-video/contract/videos';
import type { SendRequest } from '../send-request';

export function createVideosApi(sendRequest: SendRequest) {
  return {
    createVideo: (body: NewVideo) => sendRequest(videoRoutes.createVideo, { body }),
    getVideo: (id: string) => sendRequest(videoRoutes.getVideo, { params: { id } }),
    updateVideo: (id: string, body: VideoUpdate) => sendRequest(videoRoutes.updateVideo, { params: { id }, body }),
    deleteVideo: (id: string) => sendRequest(videoRoutes.deleteVideo, { params: { id } }),
    likeVideo: (id: string) => sendRequest(videoRoutes.likeVideo, { params: { id } }),
    unlikeVideo: (id: string) => sendRequest(videoRoutes.unlikeVideo, { params: { id } }),
    saveVideo: (id: string) => sendRequest(videoRoutes.saveVideo, { params: { id } }),
    unsaveVideo: (id: string) => sendRequest(videoRoutes.unsaveVideo, { params: { id } }),
    listUserVideos: (id: string, query: PageQueryInput = {}) =>
      sendRequest(videoRoutes.listUserVideos, { params: { id }, query }),
    listLikedVideos: (query: PageQueryInput = {}) => sendRequest(videoRoutes.listLikedVideos, { query }),
    listSavedVideos: (query: PageQueryInput = {}) => sendRequest(videoRoutes.listSavedVideos, { query }),
    listHashtagVideos: (name: string, query: PageQueryInput = {}) =>
      sendRequest(videoRoutes.listHashtagVideos, { params: { name }, query }),
    suggestHashtags: (prefix: string) => sendRequest(videoRoutes.suggestHashtags, { query: { prefix } }),
  };
}
