import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@short-video/contract/account';
import { errorReportRoutes } from '@short-video/contract/error-reports';
import type { AccessRow } from '../access-row';

export const rows: AccessRow[] = [
  {
    route: accountRoutes.requestDeletion,
    createRequest: ({ caller }) => ({ body: { confirmationHandle: caller.handle } }),
    unrelated: 204,
    blocked: 204,
  },
  {
    route: accountRoutes.requestExport,
    createRequest: () => ({ body: { id: randomUUID() } }),
    unrelated: 200,
    blocked: 200,
  },
  { route: accountRoutes.getExport, unrelated: 200, blocked: 200 },
  {
    route: errorReportRoutes.reportError,
    createRequest: () => ({ body: { kind: 'render', message: 'Error', stack: '', platform: 'ios', appVersion: '1' } }),
    anonymous: 204,
    unrelated: 204,
    blocked: 204,
  },
];
