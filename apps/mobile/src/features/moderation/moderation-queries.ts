import { hasErrorCode } from '@short-video/contract/errors';
import type { NewReport, Report } from '@short-video/contract/moderation';
import type { ReportCase, Resolution } from '@short-video/contract/staff';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { router } from 'expo-router';
import { useDependencies } from '../../dependencies/app-dependencies';
import { removeCachedItems } from '../../queries/cache-updates';
import { showToast } from '../../ui/Toast';

const RESOLUTION_MESSAGES = { dismiss: 'Report dismissed', remove: 'Content removed', suspend: 'Account suspended' };

export const moderationQueryKeys = { notices: ['notices'], queue: ['review-queue'] };

/** The reported content leaves every screen, also when it is not found because other reports have hidden it. */
export function useCreateReport(): UseMutationResult<Report, Error, NewReport> {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (report: NewReport) => api.createReport(report),
    onSettled: (_report, error, { targetType, targetId }) => {
      if (targetType === 'user' || (error && !hasErrorCode(error, 'not_found'))) return;
      removeCachedItems(queryClient, (item) => item.id === targetId);
      void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(targetId) });
    },
    meta: { hasInlineError: true },
  });
}

export function useReportCaseQuery(caseId: string): UseQueryResult<ReportCase> {
  const { api } = useDependencies();
  return useQuery({ queryKey: ['report-case', caseId], queryFn: () => api.getReportCase(caseId) });
}

/** Calls `onResolved` also when another moderator has resolved the case first. */
export function useResolveCase(caseId: string, onResolved: () => void): UseMutationResult<void, Error, Resolution> {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (resolution: Resolution) => api.resolveReportCase(caseId, resolution),
    onSuccess: (_response, { action }) => showToast(RESOLUTION_MESSAGES[action]),
    onSettled: (_response, error) => {
      if (error && !hasErrorCode(error, 'already_resolved')) return;
      removeCachedItems(queryClient, (item) => item.id === caseId);
      void queryClient.invalidateQueries({ queryKey: moderationQueryKeys.queue });
      onResolved();
    },
  });
}

export function returnToQueue(): void {
  router.dismissTo('/review-queue');
}
