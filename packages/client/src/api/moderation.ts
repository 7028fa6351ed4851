import { moderationRoutes, type NewAppeal, type NewReport } from '@short-video/contract/moderation';
import type { PageQueryInput } from '@short-video/contract/pagination';
import type { SendRequest } from '../send-request';

export function createModerationApi(sendRequest: SendRequest) {
  return {
    createReport: (body: NewReport) => sendRequest(moderationRoutes.createReport, { body }),
    listNotices: (query: PageQueryInput = {}) => sendRequest(moderationRoutes.listNotices, { query }),
    createAppeal: (body: NewAppeal) => sendRequest(moderationRoutes.createAppeal, { body }),
  };
}
