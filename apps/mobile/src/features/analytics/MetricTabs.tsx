import type { Analytics } from '@short-video/contract/analytics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../ui/format';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatChange, METRIC_LABELS, type MetricName } from './metrics';

const METRIC_NAMES = Object.keys(METRIC_LABELS) as MetricName[];

interface MetricTabsProps {
  analytics: Analytics;
  value: MetricName;
  onChange: (metricName: MetricName) => void;
}

/** The period's totals. The selected one is charted. */
export function MetricTabs({ analytics: { totals, previousTotals }, value, onChange }: MetricTabsProps): ReactNode {
  return (
    <View role="tablist" style={styles.tabs}>
      {METRIC_NAMES.map((name) => {
        const change = formatChange(totals[name], previousTotals[name]);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={`${METRIC_LABELS[name]}: ${totals[name]}, ${change}`}
            aria-selected={name === value}
            onPress={() => onChange(name)}
            style={[styles.tab, name === value && styles.selectedTab]}
          >
            <Text variant="caption" color="textMuted">
              {METRIC_LABELS[name]}
            </Text>
            <Text variant="title">{formatCount(totals[name])}</Text>
            <Text variant="caption" color={totals[name] > previousTotals[name] ? 'success' : 'textMuted'}>
              {change}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tab: {
    flexGrow: 1,
    minWidth: '26%',
    padding: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
  selectedTab: { borderColor: colors.accent },
});
