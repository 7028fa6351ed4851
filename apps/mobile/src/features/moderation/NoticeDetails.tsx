import type { Notice } from '@short-video/contract/moderation';
import { reasonLabels } from '@short-video/contract/moderation-labels';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { QuotedText } from './QuotedText';

const APPEAL_STATUSES = {
  pending: { label: 'Your appeal is being reviewed', color: 'accent' },
  approved: { label: 'Your appeal was approved', color: 'success' },
  rejected: { label: 'Your appeal was rejected', color: 'danger' },
} as const;

function formatExplanation({ type, reason, suspendedUntil }: Notice): string {
  const reasonLine = `Reason: ${reasonLabels[reason]}`;
  const endLine = suspendedUntil ? `Ends ${dayjs(suspendedUntil).format('MMM D, YYYY [at] h:mm A')}` : 'No end date';
  return {
    content_removed: reasonLine,
    account_suspended: `${reasonLine}\n${endLine}`,
    report_actioned: 'It broke the community rules. Thanks for telling us.',
    report_dismissed: 'It didn’t break the community rules. Thanks for telling us.',
  }[type];
}

export function NoticeDetails({ notice }: { notice: Notice }): ReactNode {
  const { contentText, note, appeal } = notice;
  return (
    <View style={styles.details}>
      <Text color="textMuted">{formatExplanation(notice)}</Text>
      {notice.targetType !== 'user' && <QuotedText text={contentText} numberOfLines={3} />}
      {note !== '' && <Text>{`From the moderator: ${note}`}</Text>}
      {appeal && (
        <Text variant="label" color={APPEAL_STATUSES[appeal.status].color}>
          {APPEAL_STATUSES[appeal.status].label}
        </Text>
      )}
      {appeal && appeal.response !== '' && <Text>{appeal.response}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.sm } });
