import { liveRoutes } from '@short-video/contract/live';
import { liveViewerRoutes } from '@short-video/contract/live-viewers';
import { handleRoute } from '../../infra/http/route-handler';
import { listLiveComments } from './live-activity.service';
import { removeGuest, setGuestState } from './live-guests.service';
import {
  endOwnStream,
  endStreamAsStaff,
  getLiveStream,
  getStreamSummary,
  listLiveStreams,
  startLiveStream,
} from './live-streams.service';
import type { LiveViewerParams } from './live-viewers.repository';
import { banViewer, listLiveGuests, listLiveViewers, setViewerMuted } from './live-viewers.service';

function toViewerParams({
  viewerId,
  params,
}: {
  viewerId: string;
  params: { id: string; userId: string };
}): LiveViewerParams {
  return { viewerId, streamId: params.id, userId: params.userId };
}

export const liveHandlers = [
  handleRoute(liveRoutes.startLiveStream, startLiveStream),
  handleRoute(liveRoutes.listLiveStreams, (context, { viewerId, query }) =>
    listLiveStreams(context, { viewerId, query, isStaff: false }),
  ),
  handleRoute(liveRoutes.getLiveStream, (context, { viewerId, params }) =>
    getLiveStream(context, { viewerId, streamId: params.id }),
  ),
  handleRoute(liveRoutes.endLiveStream, (context, { viewerId, params }) =>
    endOwnStream(context, { viewerId, streamId: params.id }),
  ),
  handleRoute(liveRoutes.getStreamSummary, (context, { viewerId, params }) =>
    getStreamSummary(context, { viewerId, streamId: params.id }),
  ),
  handleRoute(liveRoutes.listLiveComments, (context, { viewerId, params, query }) =>
    listLiveComments(context, { viewerId, streamId: params.id, query }),
  ),
  handleRoute(liveRoutes.listStaffLiveStreams, (context, { viewerId, query }) =>
    listLiveStreams(context, { viewerId, query, isStaff: true }),
  ),
  handleRoute(liveRoutes.endLiveStreamAsStaff, (context, { viewerId, params, body }) =>
    endStreamAsStaff(context, { viewerId, streamId: params.id, ...body }),
  ),

  handleRoute(liveViewerRoutes.listLiveViewers, (context, { viewerId, params, query }) =>
    listLiveViewers(context, { viewerId, streamId: params.id, query }),
  ),
  handleRoute(liveViewerRoutes.listLiveGuests, (context, { viewerId, params, query }) =>
    listLiveGuests(context, { viewerId, streamId: params.id, query }),
  ),
  handleRoute(liveViewerRoutes.setGuestState, (context, request) =>
    setGuestState(context, { ...toViewerParams(request), ...request.body }),
  ),
  handleRoute(liveViewerRoutes.removeGuest, (context, request) => removeGuest(context, toViewerParams(request))),
  handleRoute(liveViewerRoutes.muteLiveViewer, (context, request) =>
    setViewerMuted(context, toViewerParams(request), true),
  ),
  handleRoute(liveViewerRoutes.unmuteLiveViewer, (context, request) =>
    setViewerMuted(context, toViewerParams(request), false),
  ),
  handleRoute(liveViewerRoutes.banLiveViewer, (context, request) => banViewer(context, toViewerParams(request))),
];
