/** The words that the phone app, the console and notifications share. */
import type { Notice, NoticeTargetType, ReportReason, ReportTargetType } from './moderation';

export const reasonLabels: Record<ReportReason, string> = {
  spam: 'Spam or scam',
  harassment: 'Harassment or bullying',
  hate: 'Hate speech',
  violence: 'Violence or dangerous acts',
  sexual: 'Nudity or sexual content',
  self_harm: 'Suicide or self-harm',
  minor_safety: 'Child safety',
  misinformation: 'Misinformation',
  impersonation: 'Impersonation or stolen work',
  illegal: 'Illegal goods or activity',
  other: 'Something else',
};

export const targetTypeLabels: Record<ReportTargetType, string> = {
  video: 'Video',
  comment: 'Comment',
  user: 'Account',
  stream: 'Live stream',
  message: 'Message',
  listing: 'Listing',
  story: 'Story',
};

export const noticeTargetLabels: Record<NoticeTargetType, string> = { ...targetTypeLabels, sound: 'Sound' };

export const suspensionPeriods = [
  { label: '1 day', durationDays: 1 },
  { label: '7 days', durationDays: 7 },
  { label: '30 days', durationDays: 30 },
  { label: 'Indefinitely', durationDays: null },
];

export function formatNoticeTitle({ type, targetType }: Pick<Notice, 'type' | 'targetType'>): string {
  const noun = noticeTargetLabels[targetType ?? 'user'].toLowerCase();
  return {
    content_removed: `Your ${noun} was removed`,
    account_suspended: 'Your account was suspended',
    report_actioned: `We took action on the ${noun} you reported`,
    report_dismissed: `We reviewed the ${noun} you reported`,
  }[type];
}
