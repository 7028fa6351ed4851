import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from './theme';

const PLACEHOLDER_INDEXES = [0, 1, 2, 3, 4, 5];

export function Spinner(): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={colors.textMuted} style={styles.spinner} />;
}

export function RowPlaceholders(): ReactNode {
  return (
    <View accessible aria-label="Loading">
      {PLACEHOLDER_INDEXES.map((index) => (
        <View key={index} style={styles.row}>
          <View style={styles.circle} />
          <View style={[styles.line, { width: index % 2 === 0 ? '55%' : '40%' }]} />
        </View>
      ))}
    </View>
  );
}

export function GridPlaceholders({ columnCount }: { columnCount: number }): ReactNode {
  return (
    <View accessible aria-label="Loading" style={styles.grid}>
      {PLACEHOLDER_INDEXES.map((index) => (
        <View key={index} style={[styles.tile, { width: `${99.9 / columnCount}%` }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  circle: { width: 48, height: 48, borderRadius: radii.full, backgroundColor: colors.surfaceRaised },
  line: { height: 14, borderRadius: radii.sm, backgroundColor: colors.surfaceRaised },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { aspectRatio: 3 / 4, borderWidth: 0.5, borderColor: colors.background, backgroundColor: colors.surface },
});
