import { getTimelineDurationSec } from '@short-video/contract/edit-spec';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSnapshot } from 'valtio';
import { formatDuration, formatQuantity } from '../../../ui/format';
import { colors, radii, spacing } from '../../../ui/theme';
import type { DraftSegment } from '../../post/draft';
import type { Recorder } from './recorder';

/** Grows at the rate that fills the whole track in `durationMs`. */
function ActiveSegment({ durationMs }: { durationMs: number }): ReactNode {
  const percent = useSharedValue(0);
  useEffect(() => {
    percent.set(withTiming(100, { duration: durationMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
  }, [percent, durationMs]);
  const widthStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  return <Animated.View style={[styles.activeSegment, widthStyle]} />;
}

export function SegmentProgress({ recorder, segments }: { recorder: Recorder; segments: DraftSegment[] }): ReactNode {
  const { phase, limitSec, speedFactor } = useSnapshot(recorder.state);
  const recordedTime = formatDuration(getTimelineDurationSec(segments));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${formatQuantity(segments.length, 'clip')}, ${recordedTime} of ${formatDuration(limitSec)}`}
      style={styles.track}
    >
      {segments.map((segment) => (
        <View
          key={segment.uploadId}
          style={[styles.segment, { width: `${(100 * getTimelineDurationSec([segment])) / limitSec}%` }]}
        />
      ))}
      {(phase === 'recording' || phase === 'saving') && (
        <ActiveSegment key={segments.length} durationMs={1000 * limitSec * speedFactor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.md,
    right: spacing.md,
    height: 5,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  segment: { borderRightWidth: 2, borderColor: colors.text, backgroundColor: colors.accent },
  activeSegment: { backgroundColor: colors.danger },
});
