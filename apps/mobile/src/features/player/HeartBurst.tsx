import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../ui/Icon';

const HEART_SIZE = 110;
const DURATION_MS = 850;

/** A heart that pops at a point, rises and fades. With reduced motion it only fades. */
export function HeartBurst({ x, y }: { x: number; y: number }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(
    () =>
      progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never })),
    [progress],
  );

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.6, 1], [1, 1, 0]),
    transform: isMotionReduced
      ? []
      : [
          { translateY: interpolate(progress.get(), [0, 0.55, 1], [0, 0, -90]) },
          { scale: interpolate(progress.get(), [0, 0.12, 0.24, 0.55, 1], [0.4, 1.25, 1, 1, 1.5]) },
          { rotate: '-12deg' },
        ],
  }));

  return (
    <Animated.View
      testID="heart-burst"
      style={[styles.heart, { left: x - HEART_SIZE / 2, top: y - HEART_SIZE }, animatedStyle]}
    >
      <Icon name="heart" size={HEART_SIZE} color="danger" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ heart: { position: 'absolute', pointerEvents: 'none' } });
