import { analyticsRoutes, type PeriodDays } from '@short-video/contract/analytics';
import type { SendRequest } from '../send-request';

export function createAnalyticsApi(sendRequest: SendRequest) {
  return {
    getAnalytics: (periodDays: PeriodDays) => sendRequest(analyticsRoutes.getAnalytics, { query: { periodDays } }),
  };
}
