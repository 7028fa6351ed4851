import type { Analytics } from '@short-video/contract/analytics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../ui/format';
import { OptionTile } from '../../ui/OptionTile';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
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
          <OptionTile
            key={name}
            isSelected={name === value}
            role="tab"
            aria-label={`${METRIC_LABELS[name]}: ${totals[name]}, ${change}`}
            aria-selected={name === value}
            onPress={() => onChange(name)}
            style={styles.tab}
          >
            <Text variant="caption" color="textMuted">
              {METRIC_LABELS[name]}
            </Text>
            <Text variant="title">{formatCount(totals[name])}</Text>
            <Text variant="caption" color={totals[name] > previousTotals[name] ? 'success' : 'textMuted'}>
              {change}
            </Text>
          </OptionTile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: spacing.sm },
  tab: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.sm },
});
