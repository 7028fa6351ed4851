import type { PeriodDays } from '@short-video/contract/analytics';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { ChipGroup } from '../../ui/ChipGroup';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { DailyChart } from './DailyChart';
import type { MetricName } from './metrics';
import { MetricTabs } from './MetricTabs';
import { TopVideoRow } from './TopVideoRow';

const PERIOD_OPTIONS = [
  { value: 7, label: 'Last 7 days' },
  { value: 28, label: 'Last 28 days' },
] as const;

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
          <ChipGroup options={PERIOD_OPTIONS} value={periodDays} onChange={setPeriodDays} />
        </View>
        <QueryView query={query}>
          {(analytics) => (
            <>
              <View style={styles.metrics}>
                <MetricTabs analytics={analytics} value={metricName} onChange={setMetricName} />
                <Text
                  variant="caption"
                  color="textMuted"
                >{`Compared with the ${periodDays} days before. Days are in UTC.`}</Text>
                <DailyChart days={analytics.dailyStats} metricName={metricName} />
              </View>
              <Section title="Top videos" description={`Most viewed in the last ${periodDays} days`}>
                {analytics.topVideos.map((topVideo) => (
                  <TopVideoRow key={topVideo.video.id} {...topVideo} />
                ))}
                {analytics.topVideos.length === 0 && (
                  <EmptyState
                    icon="stats-chart-outline"
                    title="No views in this period"
                    message="Post a video to see how it does."
                    action={{ label: 'Create a video', onPress: () => router.push('/create') }}
                  />
                )}
              </Section>
            </>
          )}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  periods: { paddingHorizontal: spacing.lg },
  metrics: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
