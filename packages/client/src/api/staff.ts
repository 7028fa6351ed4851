import { type AuditFilter, auditRoutes } from '@short-video/contract/audit';
import { blockedTermRoutes, type NewBlockedTerm } from '@short-video/contract/blocked-terms';
import type { PageQueryInput } from '@short-video/contract/pagination';
import {
  type Appeal,
  type AppealDecision,
  type CaseFilter,
  type Resolution,
  staffRoutes,
} from '@short-video/contract/staff';
import { type ManagedUserFilter, staffUserRoutes, type Suspension } from '@short-video/contract/staff-users';
import type { Role } from '@short-video/contract/users';
import type { SendRequest } from '../send-request';

export function createStaffApi(sendRequest: SendRequest) {
  return {
    listReportCases: (query: PageQueryInput & CaseFilter = {}) => sendRequest(staffRoutes.listReportCases, { query }),
    listUserReportCases: (id: string, query: PageQueryInput = {}) =>
      sendRequest(staffRoutes.listUserReportCases, { params: { id }, query }),
    getReportCase: (id: string) => sendRequest(staffRoutes.getReportCase, { params: { id } }),
    listCaseReports: (id: string, query: PageQueryInput = {}) =>
      sendRequest(staffRoutes.listCaseReports, { params: { id }, query }),
    resolveReportCase: (id: string, body: Resolution) =>
      sendRequest(staffRoutes.resolveReportCase, { params: { id }, body }),
    listAppeals: (query: PageQueryInput & { status?: Appeal['status'] } = {}) =>
      sendRequest(staffRoutes.listAppeals, { query }),
    decideAppeal: (id: string, body: AppealDecision) => sendRequest(staffRoutes.decideAppeal, { params: { id }, body }),
    getOverview: () => sendRequest(staffRoutes.getOverview, {}),

    listManagedUsers: (query: PageQueryInput & ManagedUserFilter = {}) =>
      sendRequest(staffUserRoutes.listManagedUsers, { query }),
    getManagedUser: (id: string) => sendRequest(staffUserRoutes.getManagedUser, { params: { id } }),
    suspendUser: (id: string, body: Suspension) => sendRequest(staffUserRoutes.suspendUser, { params: { id }, body }),
    restoreUser: (id: string) => sendRequest(staffUserRoutes.restoreUser, { params: { id } }),
    correctBirthDate: (id: string, birthDate: string) =>
      sendRequest(staffUserRoutes.correctBirthDate, { params: { id }, body: { birthDate } }),
    setUserRole: (id: string, role: Role) =>
      sendRequest(staffUserRoutes.setUserRole, { params: { id }, body: { role } }),

    listBlockedTerms: (query: PageQueryInput = {}) => sendRequest(blockedTermRoutes.listBlockedTerms, { query }),
    createBlockedTerm: (body: NewBlockedTerm) => sendRequest(blockedTermRoutes.createBlockedTerm, { body }),
    deleteBlockedTerm: (id: string) => sendRequest(blockedTermRoutes.deleteBlockedTerm, { params: { id } }),

    listAuditEntries: (query: PageQueryInput & AuditFilter = {}) =>
      sendRequest(auditRoutes.listAuditEntries, { query }),
  };
}
