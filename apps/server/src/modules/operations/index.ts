import { errorReportRoutes } from '@short-video/contract/error-reports';
import { handleRoute } from '../../infra/http/route-handler';
import type { ServerModule } from '../../server-module';

export const operationsModule: ServerModule = {
  routes: [
    handleRoute(errorReportRoutes.reportError, ({ logger }, { body }) => logger.warn({ report: body }, 'app error')),
  ],
};
