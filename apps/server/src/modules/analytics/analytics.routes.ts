import { analyticsRoutes } from '@short-video/contract/analytics';
import { handleRoute } from '../../infra/http/route-handler';
import { getAnalytics } from './analytics.service';

export const analyticsHandlers = [
  handleRoute(analyticsRoutes.getAnalytics, (context, { viewerId, query }) =>
    getAnalytics(context, { viewerId, ...query }),
  ),
];
