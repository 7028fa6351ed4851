import { badgeRoutes } from '@short-video/contract/badges';
import { handleRoute } from '../../infra/http/route-handler';
import {
  createBadgeRequest,
  decideBadgeRequest,
  getLatestBadgeRequest,
  listBadgeRequests,
  revokeBadge,
} from './badges.service';

export const badgeHandlers = [
  handleRoute(badgeRoutes.createBadgeRequest, (context, { viewerId, body }) =>
    createBadgeRequest(context, { viewerId, body }),
  ),
  handleRoute(badgeRoutes.getLatestBadgeRequest, (context, { viewerId }) => getLatestBadgeRequest(context, viewerId)),
  handleRoute(badgeRoutes.listBadgeRequests, (context, { query }) => listBadgeRequests(context, query)),
  handleRoute(badgeRoutes.decideBadgeRequest, (context, { viewerId, params, body }) =>
    decideBadgeRequest(context, { viewerId, requestId: params.id, status: body.status }),
  ),
  handleRoute(badgeRoutes.revokeBadge, (context, { viewerId, params }) =>
    revokeBadge(context, { viewerId, userId: params.id }),
  ),
];
