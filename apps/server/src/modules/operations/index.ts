import type { ServerModule } from '../../server-module';
import { errorReportHandlers } from './error-reports.routes';

export const operationsModule: ServerModule = { routes: errorReportHandlers };
