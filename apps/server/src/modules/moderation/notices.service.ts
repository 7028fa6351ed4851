import type { ReportReason, ReportTargetType } from '@short-video/contract/moderation';
import { formatNoticeTitle } from '@short-video/contract/moderation-labels';
import { createRandomToken } from '../../infra/crypto';
import type { QueryContext } from '../../infra/database/database';
import { createNotification } from '../notifications/notifications.service';
import { insertNotice, insertReporterNotices } from './notices.repository';

interface AuthorNotice {
  type: 'content_removed' | 'account_suspended';
  userId: string;
  caseId: string | undefined;
  targetType: ReportTargetType;
  reason: ReportReason;
  note: string | undefined;
  suspendedUntil?: Date | null;
}

interface UnreportedRemoval {
  userId: string;
  targetType: 'sound' | 'stream';
  targetId: string;
  contentText: string;
  note?: string;
}

interface ReporterNotice {
  type: 'report_actioned' | 'report_dismissed';
  caseId: string;
  targetType: ReportTargetType;
}

export function notifyUser(transaction: QueryContext, recipientId: string, sentence: string): Promise<void> {
  return createNotification(transaction, { type: 'moderation', actorId: null, recipientId, detail: sentence });
}

/** Stores a notice that its user can appeal. */
export async function notifyAuthor(transaction: QueryContext, { targetType, ...notice }: AuthorNotice): Promise<void> {
  await insertNotice(transaction, { ...notice, appealToken: createRandomToken() });
  await notifyUser(transaction, notice.userId, formatNoticeTitle({ type: notice.type, targetType }));
}

/** Stores a notice that its user can appeal, for content that staff have removed without a report. */
export async function notifyOfRemoval(transaction: QueryContext, removal: UnreportedRemoval): Promise<void> {
  const notice = { ...removal, type: 'content_removed', reason: 'other' } as const;
  await insertNotice(transaction, { ...notice, appealToken: createRandomToken() });
  await notifyUser(transaction, notice.userId, formatNoticeTitle(notice));
}

export async function notifyReporters(transaction: QueryContext, notice: ReporterNotice): Promise<void> {
  for (const { userId } of await insertReporterNotices(transaction, notice)) {
    await notifyUser(transaction, userId, formatNoticeTitle(notice));
  }
}
