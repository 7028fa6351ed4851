import { blockedTermRoutes } from '@short-video/contract/blocked-terms';
import { handleRoute } from '../../infra/http/route-handler';
import { createBlockedTerm, deleteBlockedTerm, listBlockedTerms } from './blocked-terms.service';

export const blockedTermHandlers = [
  handleRoute(blockedTermRoutes.listBlockedTerms, (context, { query }) => listBlockedTerms(context, query)),
  handleRoute(blockedTermRoutes.createBlockedTerm, (context, { viewerId, body }) =>
    createBlockedTerm(context, { viewerId, body }),
  ),
  handleRoute(blockedTermRoutes.deleteBlockedTerm, (context, { viewerId, params }) =>
    deleteBlockedTerm(context, { viewerId, termId: params.id }),
  ),
];
