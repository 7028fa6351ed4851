import { moderationRoutes } from '@short-video/contract/moderation';
import { staffRoutes } from '@short-video/contract/staff';
import { staffUserRoutes } from '@short-video/contract/staff-users';
import { handleRoute } from '../../infra/http/route-handler';
import { createMediaRoute } from '../media/media.routes';
import { createAppeal, decideAppeal, listAppeals } from './appeals.service';
import { assertEvidenceAccess, getReportCase, listCaseReports, listReportCases } from './cases.service';
import { correctBirthDate, getManagedUser, listManagedUsers, setUserRole } from './managed-users.service';
import { listNotices } from '../notices/notices.repository';
import { getOverview } from './overview.repository';
import { createReport } from './reports.service';
import { resolveReportCase } from './resolutions.service';
import { restoreUser, suspendUser } from './suspensions.service';

export const moderationHandlers = [
  handleRoute(moderationRoutes.createReport, (context, { viewerId, body }) =>
    createReport(context, { viewerId, body }),
  ),
  handleRoute(moderationRoutes.listNotices, (context, { viewerId, query }) =>
    listNotices(context, { viewerId, query }),
  ),
  handleRoute(moderationRoutes.createAppeal, (context, { body }) => createAppeal(context, body)),

  handleRoute(staffRoutes.listReportCases, (context, { viewerId, query }) =>
    listReportCases(context, { viewerId, query: { status: 'open', ...query } }),
  ),
  handleRoute(staffRoutes.listUserReportCases, (context, { viewerId, params, query }) =>
    listReportCases(context, { viewerId, query: { ...query, authorId: params.id } }),
  ),
  handleRoute(staffRoutes.getReportCase, (context, { viewerId, params }) =>
    getReportCase(context, { viewerId, caseId: params.id }),
  ),
  handleRoute(staffRoutes.listCaseReports, (context, { viewerId, params, query }) =>
    listCaseReports(context, { viewerId, caseId: params.id, query }),
  ),
  handleRoute(staffRoutes.resolveReportCase, (context, { params, body, ...caller }) =>
    resolveReportCase(context, { caller, caseId: params.id, resolution: body }),
  ),
  handleRoute(staffRoutes.listAppeals, (context, { viewerId, query }) => listAppeals(context, { viewerId, query })),
  handleRoute(staffRoutes.decideAppeal, (context, { params, body, ...caller }) =>
    decideAppeal(context, { caller, appealId: params.id, decision: body }),
  ),
  handleRoute(staffRoutes.getOverview, getOverview),

  handleRoute(staffUserRoutes.listManagedUsers, (context, { query }) => listManagedUsers(context, query)),
  handleRoute(staffUserRoutes.getManagedUser, (context, { params }) => getManagedUser(context, params.id)),
  handleRoute(staffUserRoutes.suspendUser, (context, { params, body, ...caller }) =>
    suspendUser(context, { caller, userId: params.id, suspension: body }),
  ),
  handleRoute(staffUserRoutes.restoreUser, (context, { params, ...caller }) =>
    restoreUser(context, { caller, userId: params.id }),
  ),
  handleRoute(staffUserRoutes.correctBirthDate, (context, { params, body, ...caller }) =>
    correctBirthDate(context, { caller, userId: params.id, birthDate: body.birthDate }),
  ),
  handleRoute(staffUserRoutes.setUserRole, (context, { params, body, ...caller }) =>
    setUserRole(context, { caller, userId: params.id, role: body.role }),
  ),
];

export const registerEvidenceMediaRoute = createMediaRoute('reports', assertEvidenceAccess, {
  'Cache-Control': 'no-store',
});
