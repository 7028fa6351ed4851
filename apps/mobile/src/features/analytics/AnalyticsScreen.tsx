import { type PeriodDays, TOP_VIDEO_CANDIDATE_COUNT } from '@short-video/contract/analytics';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { DailyChart } from './DailyChart';
import type { MetricName } from './metrics';
import { MetricTabs } from './MetricTabs';
import { TopVideoRow } from './TopVideoRow';

const PERIODS: PeriodDays[] = [7, 28];

export function AnalyticsScreen(): ReactNode {
  const { api } = useDependencies();
  const [periodDays, setPeriodDays] = useState<PeriodDays>(7);
  const [metricName, setMetricName] = useState<MetricName>('views');
  const query = useQuery({ queryKey: ['analytics', periodDays], queryFn: () => api.getAnalytics(periodDays) });
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <Screen title="Analytics">
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <View style={styles.periods}>
          {PERIODS.map((days) => (
            <Chip
              key={days}
              label={`Last ${days} days`}
              isSelected={days === periodDays}
              onPress={() => setPeriodDays(days)}
            />
          ))}
        </View>
        <QueryView query={query}>
          {(analytics) => (
            <>
              <MetricTabs analytics={analytics} value={metricName} onChange={setMetricName} />
              <Text
                variant="caption"
                color="textMuted"
              >{`Compared with the ${periodDays} days before. Days are in UTC.`}</Text>
              <DailyChart days={analytics.dailyStats} metricName={metricName} />
              <View style={styles.sectionHeader}>
                <Text role="heading" variant="heading">
                  Top videos
                </Text>
                <Text
                  variant="caption"
                  color="textMuted"
                >{`All-time views of your last ${TOP_VIDEO_CANDIDATE_COUNT} posts`}</Text>
              </View>
              {analytics.topVideos.map((topVideo) => (
                <TopVideoRow key={topVideo.video.id} {...topVideo} />
              ))}
              {analytics.topVideos.length === 0 && (
                <EmptyState
                  icon="stats-chart-outline"
                  title="No views yet"
                  message="Post a video to see how it does."
                />
              )}
            </>
          )}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  periods: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  sectionHeader: { marginTop: spacing.md },
});
