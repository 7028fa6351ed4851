import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../ui/Icon';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme';

const HEART_SIZE = 30;
const HEART_COLORS = ['danger', 'accent', 'danger', 'text'] as const;
const MAX_HEARTS_PER_UPDATE = 3;
/** At four updates a second, a heart has faded before it is dropped. */
const MAX_MOUNTED_HEART_COUNT = 30;

function RisingHeart({ index }: { index: number }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: 1600 + 300 * (index % 3), easing: Easing.out(Easing.quad) })),
    [progress, index],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.7, 1], [1, 1, 0]),
    transform: [
      { translateX: progress.get() * (24 * Math.sin(5 * progress.get() + 2 * index) - 20) },
      { translateY: -280 * progress.get() },
      { scale: interpolate(progress.get(), [0, 0.15, 1], [0.3, 1, 1.1]) },
    ],
  }));
  return (
    <Animated.View testID="rising-heart" style={[styles.heart, animatedStyle]}>
      <Icon name="heart" size={HEART_SIZE} color={HEART_COLORS[index % HEART_COLORS.length]} />
    </Animated.View>
  );
}

/** Hearts that rise from the bottom right corner of its parent whenever `likeCount` grows. */
export function LikeBursts({ likeCount }: { likeCount: number }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [shown, setShown] = useState({ likeCount, heartCount: 0 });
  if (likeCount !== shown.likeCount) {
    const newHeartCount = Math.max(0, Math.min(likeCount - shown.likeCount, MAX_HEARTS_PER_UPDATE));
    setShown({ likeCount, heartCount: shown.heartCount + newHeartCount });
  }
  if (isMotionReduced) return null;

  const firstIndex = Math.max(0, shown.heartCount - MAX_MOUNTED_HEART_COUNT);
  return (
    <View style={styles.origin}>
      {Array.from({ length: shown.heartCount - firstIndex }, (_item, offset) => (
        <RisingHeart key={firstIndex + offset} index={firstIndex + offset} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', right: spacing.lg, bottom: MIN_TARGET_SIZE, pointerEvents: 'none' },
  heart: { position: 'absolute', right: 0, bottom: 0, width: HEART_SIZE },
});
