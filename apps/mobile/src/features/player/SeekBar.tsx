import { useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, MIN_TARGET_SIZE } from '../../ui/theme';
import { TIME_UPDATE_INTERVAL_MS } from './player-pool';

const ACCESSIBILITY_STEP_SEC = 5;

function seekPlayer(player: VideoPlayer, timeSec: number): void {
  player.currentTime = timeSec;
}

/** Progress is a shared value, so playback re-renders nothing. */
export function SeekBar({ player, durationSec }: { player: VideoPlayer; durationSec: number }): ReactNode {
  const { width } = useWindowDimensions();
  const progress = useSharedValue(0);
  const isDragging = useSharedValue(false);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (isDragging.get()) return;
    const fraction = Math.min(1, currentTime / durationSec);
    const hasLooped = fraction < progress.get();
    progress.set(
      hasLooped ? fraction : withTiming(fraction, { duration: TIME_UPDATE_INTERVAL_MS, easing: Easing.linear }),
    );
  });

  const seekToFraction = (fraction: number): void => seekPlayer(player, fraction * durationSec);
  const dragGesture = usePanGesture({
    testID: 'seek',
    activeOffsetX: [-4, 4],
    onUpdate: ({ x }) => {
      isDragging.set(true);
      progress.set(clamp(x / width, 0, 1));
    },
    onDeactivate: ({ x }) => {
      isDragging.set(false);
      scheduleOnRN(seekToFraction, clamp(x / width, 0, 1));
    },
  });

  const trackStyle = useAnimatedStyle(() => ({ height: withTiming(isDragging.get() ? 8 : 2) }));
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (progress.get() - 1) * width }] }));

  return (
    <View style={styles.container}>
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          role="slider"
          aria-label="Playback position"
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            player.seekBy(nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP_SEC : -ACCESSIBILITY_STEP_SEC)
          }
          style={styles.target}
        >
          <Animated.View style={[styles.track, trackStyle]}>
            <Animated.View style={[styles.fill, fillStyle]} />
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  target: { height: MIN_TARGET_SIZE, justifyContent: 'flex-end' },
  track: { overflow: 'hidden', backgroundColor: colors.track },
  fill: { flex: 1, backgroundColor: colors.text },
});
