import { useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors, radii, spacing } from '../../ui/theme';
import { TIME_UPDATE_INTERVAL_MS } from '../player/player-pool';

interface StoryProgressBarsProps {
  player: VideoPlayer;
  durationSec: number;
  index: number;
  storyCount: number;
}

/** One bar per story. Progress is a shared value, so playback re-renders nothing. */
export function StoryProgressBars({ player, durationSec, index, storyCount }: StoryProgressBarsProps): ReactNode {
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  useEventListener(player, 'timeUpdate', ({ currentTime }) =>
    progress.set(withTiming(currentTime / durationSec, { duration: TIME_UPDATE_INTERVAL_MS, easing: Easing.linear })),
  );

  return (
    <View accessible role="progressbar" aria-label={`Story ${index + 1} of ${storyCount}`} style={styles.row}>
      {Array.from({ length: storyCount }, (_value, barIndex) => (
        <View key={barIndex} style={styles.track}>
          {barIndex < index && <View style={styles.fill} />}
          {barIndex === index && <Animated.View style={[styles.fill, progressStyle]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: spacing.lg, flexDirection: 'row', gap: 2, paddingTop: spacing.sm },
  track: { flex: 1, height: 3, overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.track },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.text },
});
