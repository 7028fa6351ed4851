import { errorReportRoutes } from '@short-video/contract/error-reports';
import { handleRoute } from '../../infra/http/route-handler';

export const errorReportHandlers = [
  handleRoute(errorReportRoutes.reportError, ({ logger }, { body }) => logger.warn({ report: body }, 'app error')),
];
