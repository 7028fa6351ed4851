import type { NoticeTargetType, ReportReason, ReportTargetType } from '@short-video/contract/moderation';
import { formatNoticeTitle } from '@short-video/contract/moderation-labels';
import { createRandomToken } from '../../infra/crypto';
import type { QueryContext } from '../../infra/database/database';
import { createNotification } from '../notifications/notifications.service';
import { insertNotice, insertReporterNotices, type NewNoticeRow } from './notices.repository';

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

async function sendAppealableNotice(
  transaction: QueryContext,
  notice: NewNoticeRow,
  targetType: NoticeTargetType,
): Promise<void> {
  await insertNotice(transaction, { ...notice, appealToken: createRandomToken() });
  await notifyUser(transaction, notice.userId, formatNoticeTitle({ type: notice.type, targetType }));
}

export function notifyAuthor(transaction: QueryContext, { targetType, ...notice }: AuthorNotice): Promise<void> {
  return sendAppealableNotice(transaction, notice, targetType);
}

/** For content that staff have removed without a report. */
export function notifyOfRemoval(transaction: QueryContext, removal: UnreportedRemoval): Promise<void> {
  return sendAppealableNotice(
    transaction,
    { ...removal, type: 'content_removed', reason: 'other' },
    removal.targetType,
  );
}

export async function notifyReporters(transaction: QueryContext, notice: ReporterNotice): Promise<void> {
  for (const { userId } of await insertReporterNotices(transaction, notice)) {
    await notifyUser(transaction, userId, formatNoticeTitle(notice));
  }
}
