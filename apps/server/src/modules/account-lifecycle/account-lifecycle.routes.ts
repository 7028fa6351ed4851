import { accountRoutes } from '@short-video/contract/account';
import { handleRoute } from '../../infra/http/route-handler';
import { requestDeletion } from './deletion.service';
import { findCurrentExport, requestExport } from './exports.service';

export const accountHandlers = [
  handleRoute(accountRoutes.requestDeletion, (context, { viewerId, body }) =>
    requestDeletion(context, { viewerId, ...body }),
  ),
  handleRoute(accountRoutes.requestExport, (context, { viewerId, body }) =>
    requestExport(context, { viewerId, exportId: body.id }),
  ),
  handleRoute(accountRoutes.getExport, async (context, { viewerId }) => ({
    dataExport: await findCurrentExport(context, viewerId),
  })),
];
