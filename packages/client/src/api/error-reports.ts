import { type ErrorReport, errorReportRoutes } from '@short-video/contract/error-reports';
import type { SendRequest } from '../send-request';

export function createErrorReportsApi(sendRequest: SendRequest) {
  return {
    reportError: (body: ErrorReport) => sendRequest(errorReportRoutes.reportError, { body }),
  };
}
