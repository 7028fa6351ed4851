import type { ReportTarget } from '@short-video/contract/moderation';
import { router } from 'expo-router';

export function openReportSheet(target: ReportTarget, authorId: string): void {
  router.push({ pathname: '/sheets/report', params: { ...target, userId: authorId } });
}
