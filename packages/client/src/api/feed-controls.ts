import { feedControlRoutes, type ScreenTime } from '@short-video/contract/feed-controls';
import type { PageQueryInput } from '@short-video/contract/pagination';
import type { SendRequest } from '../send-request';

export function createFeedControlsApi(sendRequest: SendRequest) {
  return {
    dismissVideo: (id: string) => sendRequest(feedControlRoutes.dismissVideo, { params: { id } }),
    explainRanking: (id: string) => sendRequest(feedControlRoutes.explainRanking, { params: { id } }),
    listInterests: () => sendRequest(feedControlRoutes.listInterests, {}),
    addInterests: (hashtags: string[]) => sendRequest(feedControlRoutes.addInterests, { body: { hashtags } }),
    removeInterest: (topic: string) => sendRequest(feedControlRoutes.removeInterest, { params: { topic } }),
    resetInterests: () => sendRequest(feedControlRoutes.resetInterests, {}),
    listMutedTerms: () => sendRequest(feedControlRoutes.listMutedTerms, {}),
    muteTerm: (term: string) => sendRequest(feedControlRoutes.muteTerm, { params: { term } }),
    unmuteTerm: (term: string) => sendRequest(feedControlRoutes.unmuteTerm, { params: { term } }),
    listWatchHistory: (query: PageQueryInput = {}) => sendRequest(feedControlRoutes.listWatchHistory, { query }),
    clearWatchHistory: () => sendRequest(feedControlRoutes.clearWatchHistory, {}),
    getScreenTime: () => sendRequest(feedControlRoutes.getScreenTime, {}),
    updateScreenTime: (body: ScreenTime) => sendRequest(feedControlRoutes.updateScreenTime, { body }),
  };
}
