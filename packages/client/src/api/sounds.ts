import type { PageQueryInput } from '@short-video/contract/pagination';
import { type NewTrack, soundRoutes } from '@short-video/contract/sounds';
import type { SendRequest } from '../send-request';

export function createSoundsApi(sendRequest: SendRequest) {
  return {
    createTrack: (body: NewTrack) => sendRequest(soundRoutes.createTrack, { body }),
    getSound: (id: string) => sendRequest(soundRoutes.getSound, { params: { id } }),
    deleteTrack: (id: string) => sendRequest(soundRoutes.deleteTrack, { params: { id } }),
    listMyTracks: (query: PageQueryInput = {}) => sendRequest(soundRoutes.listMyTracks, { query }),
    listSoundVideos: (id: string, query: PageQueryInput = {}) =>
      sendRequest(soundRoutes.listSoundVideos, { params: { id }, query }),
    removeSound: (id: string) => sendRequest(soundRoutes.removeSound, { params: { id } }),
  };
}
