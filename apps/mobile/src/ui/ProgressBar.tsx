import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from './theme';

/** `progress` is from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactNode {
  const percent = Math.round(100 * Math.min(1, progress));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.track },
  fill: { height: '100%', backgroundColor: colors.accent },
});
