import { liveRoutes, type NewLiveStream } from '@short-video/contract/live';
import { type GuestState, liveViewerRoutes } from '@short-video/contract/live-viewers';
import type { PageQueryInput } from '@short-video/contract/pagination';
import type { SendRequest } from '../send-request';

export function createLiveApi(sendRequest: SendRequest) {
  return {
    startLiveStream: (body: NewLiveStream) => sendRequest(liveRoutes.startLiveStream, { body }),
    listLiveStreams: (query: PageQueryInput = {}) => sendRequest(liveRoutes.listLiveStreams, { query }),
    getLiveStream: (id: string) => sendRequest(liveRoutes.getLiveStream, { params: { id } }),
    endLiveStream: (id: string) => sendRequest(liveRoutes.endLiveStream, { params: { id } }),
    getStreamSummary: (id: string) => sendRequest(liveRoutes.getStreamSummary, { params: { id } }),
    listLiveComments: (id: string, query: PageQueryInput = {}) =>
      sendRequest(liveRoutes.listLiveComments, { params: { id }, query }),
    listStaffLiveStreams: (query: PageQueryInput = {}) => sendRequest(liveRoutes.listStaffLiveStreams, { query }),
    endLiveStreamAsStaff: (id: string, body: { reason: string }) =>
      sendRequest(liveRoutes.endLiveStreamAsStaff, { params: { id }, body }),

    listLiveViewers: (id: string, query: PageQueryInput = {}) =>
      sendRequest(liveViewerRoutes.listLiveViewers, { params: { id }, query }),
    listLiveGuests: (id: string, query: PageQueryInput = {}) =>
      sendRequest(liveViewerRoutes.listLiveGuests, { params: { id }, query }),
    setGuestState: (id: string, userId: string, state: Exclude<GuestState, 'none'>) =>
      sendRequest(liveViewerRoutes.setGuestState, { params: { id, userId }, body: { state } }),
    removeGuest: (id: string, userId: string) => sendRequest(liveViewerRoutes.removeGuest, { params: { id, userId } }),
    muteLiveViewer: (id: string, userId: string) =>
      sendRequest(liveViewerRoutes.muteLiveViewer, { params: { id, userId } }),
    unmuteLiveViewer: (id: string, userId: string) =>
      sendRequest(liveViewerRoutes.unmuteLiveViewer, { params: { id, userId } }),
    banLiveViewer: (id: string, userId: string) =>
      sendRequest(liveViewerRoutes.banLiveViewer, { params: { id, userId } }),
  };
}
