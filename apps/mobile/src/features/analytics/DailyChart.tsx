import type { DailyStat } from '@short-video/contract/analytics';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { formatCount } from '../../ui/format';
import { Text } from '../../ui/Text';
import { colors, spacing, typography } from '../../ui/theme';
import { getAxisStep, METRIC_LABELS, type MetricName } from './metrics';

const CHART_HEIGHT = 160;
const SECTION_COUNT = 4;
const AXIS_LABEL_WIDTH = 40;
const BAR_WIDTH_RATIO = 0.66;

function formatDay(day: DailyStat | undefined): string {
  return dayjs(day?.date).format('MMM D');
}

/** One bar for each day, across the window less its side margins. A tap on a bar shows its exact value. */
export function DailyChart({ days, metricName }: { days: DailyStat[]; metricName: MetricName }): ReactNode {
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay = days.find((day) => day.date === selectedDate);
  const plotWidth = useWindowDimensions().width - 2 * spacing.lg - AXIS_LABEL_WIDTH;
  const dayWidth = plotWidth / days.length;
  const gapWidth = dayWidth * (1 - BAR_WIDTH_RATIO);
  const axisStep = getAxisStep(Math.max(...days.map((day) => day[metricName])), SECTION_COUNT);
  const describeDay = (day: DailyStat): string => `${formatDay(day)}: ${day[metricName].toLocaleString('en')}`;

  return (
    <View>
      <View style={styles.row}>
        <Text variant="label">{`${METRIC_LABELS[metricName]} per day`}</Text>
        {selectedDay && <Text variant="label">{describeDay(selectedDay)}</Text>}
      </View>
      <View accessible role="img" aria-label={days.map(describeDay).join('; ')} style={styles.chart}>
        <BarChart
          data={days.map((day) => ({
            value: day[metricName],
            frontColor: day === selectedDay ? colors.text : colors.accent,
            onPress: () => setSelectedDate(day.date),
          }))}
          width={plotWidth}
          height={CHART_HEIGHT}
          barWidth={dayWidth - gapWidth}
          spacing={gapWidth}
          initialSpacing={gapWidth / 2}
          endSpacing={0}
          barBorderTopLeftRadius={3}
          barBorderTopRightRadius={3}
          noOfSections={SECTION_COUNT}
          maxValue={axisStep * SECTION_COUNT}
          formatYLabel={(label) => formatCount(Number(label))}
          yAxisLabelWidth={AXIS_LABEL_WIDTH}
          yAxisTextStyle={styles.axisLabel}
          yAxisThickness={0}
          xAxisColor={colors.border}
          xAxisLabelsHeight={0}
          rulesColor={colors.surfaceRaised}
          rulesType="solid"
          disableScroll
        />
      </View>
      <View aria-hidden style={[styles.row, styles.dates]}>
        <Text style={styles.axisLabel}>{formatDay(days[0])}</Text>
        <Text style={styles.axisLabel}>{formatDay(days.at(-1))}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  chart: { marginTop: spacing.sm },
  dates: { marginLeft: AXIS_LABEL_WIDTH },
  axisLabel: { ...typography.micro, color: colors.textMuted },
});
