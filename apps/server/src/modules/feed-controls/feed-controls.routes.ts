import { feedControlRoutes as routes } from '@short-video/contract/feed-controls';
import { handleRoute } from '../../infra/http/route-handler';
import {
  addInterests,
  dismissVideo,
  explainRanking,
  listInterests,
  removeInterest,
  resetInterests,
} from './interests.service';
import { deleteMutedTerm } from './muted-terms.repository';
import { listMutedTerms, muteTerm } from './muted-terms.service';
import { upsertViewingSettings } from './viewing.repository';
import { clearWatchHistory, getScreenTime, listWatchHistory } from './viewing.service';

export const feedControlHandlers = [
  handleRoute(routes.dismissVideo, (context, { viewerId, params }) =>
    dismissVideo(context, { viewerId, videoId: params.id }),
  ),
  handleRoute(routes.explainRanking, (context, { viewerId, params }) =>
    explainRanking(context, { viewerId, videoId: params.id }),
  ),
  handleRoute(routes.listInterests, (context, { viewerId }) => listInterests(context, viewerId)),
  handleRoute(routes.addInterests, (context, { viewerId, body }) => addInterests(context, viewerId, body.hashtags)),
  handleRoute(routes.removeInterest, (context, { viewerId, params }) =>
    removeInterest(context, viewerId, params.topic),
  ),
  handleRoute(routes.resetInterests, (context, { viewerId }) => resetInterests(context, viewerId)),
  handleRoute(routes.listMutedTerms, (context, { viewerId }) => listMutedTerms(context, viewerId)),
  handleRoute(routes.muteTerm, (context, { viewerId, params }) => muteTerm(context, viewerId, params.term)),
  handleRoute(routes.unmuteTerm, (context, { viewerId, params }) => deleteMutedTerm(context, viewerId, params.term)),
  handleRoute(routes.listWatchHistory, listWatchHistory),
  handleRoute(routes.clearWatchHistory, (context, { viewerId }) => clearWatchHistory(context, viewerId)),
  handleRoute(routes.getScreenTime, (context, { viewerId }) => getScreenTime(context, viewerId)),
  handleRoute(routes.updateScreenTime, (context, { viewerId, body }) => upsertViewingSettings(context, viewerId, body)),
];
