import type { StreamSummary } from '@short-video/contract/live';
import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { formatDuration } from '../../ui/format';
import { FormScreen } from '../../ui/FormScreen';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { type ColorName, colors, radii, spacing } from '../../ui/theme';
import { UserRow } from '../../ui/UserRow';
import { CoinAmount } from '../wallet/CoinAmount';
import { liveQueryKeys } from './live-queries';

/** A count is shown in full, not as 1.2K. */
function Statistic({ label, value, color }: { label: string; value: string | number; color?: ColorName }): ReactNode {
  const text = value.toLocaleString('en-US');
  return (
    <View accessible aria-label={`${label}: ${text}`} style={styles.statistic}>
      <Text variant="title" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {text}
      </Text>
      <Text variant="caption" color="textMuted" isCentered>
        {label}
      </Text>
    </View>
  );
}

function SummaryContent({ summary }: { summary: StreamSummary }): ReactNode {
  return (
    <>
      <View style={styles.heading}>
        <Avatar user={summary.host} size={72} />
        <Text variant="title" isCentered>
          {summary.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {dayjs(summary.startedAt).format('MMM D, h:mm A')}
        </Text>
      </View>
      <View style={styles.statistics}>
        <Statistic label="Duration" value={formatDuration(summary.durationSec)} />
        <Statistic label="Peak viewers" value={summary.peakViewers} />
        <Statistic label="Total viewers" value={summary.totalViewers} />
        <Statistic label="Likes" value={summary.likes} />
        <Statistic label="Comments" value={summary.comments} />
        <Statistic label="Gifts" value={summary.gifts} />
      </View>
      <View style={styles.statistics}>
        <Statistic label="Coins earned" value={summary.coinsEarned} color="coin" />
      </View>
      {summary.topSenders.length > 0 && (
        <Section title="Top gifters">
          {summary.topSenders.map(({ user, coins }) => (
            <UserRow key={user.id} user={user} accessory={<CoinAmount coins={coins} />} />
          ))}
        </Section>
      )}
    </>
  );
}

export function StreamSummaryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { api } = useDependencies();
  const query = useQuery({ queryKey: liveQueryKeys.summary(id), queryFn: () => api.getStreamSummary(id) });
  return (
    <FormScreen
      title="LIVE summary"
      isEdgeToEdge
      footer={<Button label="Done" onPress={() => router.dismissTo('/')} />}
    >
      <QueryView query={query}>{(summary) => <SummaryContent summary={summary} />}</QueryView>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  statistic: {
    flexGrow: 1,
    flexBasis: '33%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
