import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../../ui/theme';

const RAY_ANGLES_DEG = [0, 30, 60, 90, 120, 150, 180, 210, 240, 270, 300, 330];
const SPARKLE_COLORS = [colors.coin, colors.text, colors.accent, colors.danger];
/** Spreads any number of sparkles evenly around a circle. */
const GOLDEN_ANGLE_RAD = 2.39996;

interface EffectProps {
  /** Runs from 0 to 1 during the animation. */
  progress: SharedValue<number>;
  radius: number;
}

/** A soft light that separates the gift from the video, with optional turning rays. */
export function Glow({ progress, radius, hasRays }: EffectProps & { hasRays: boolean }): ReactNode {
  const gradientId = useId();
  const fill = `url(#${gradientId})`;
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${90 * progress.get()}deg` }] }));
  return (
    <Animated.View style={[styles.layer, rotationStyle]}>
      <Svg width={2 * radius} height={2 * radius} viewBox="-50 -50 100 100">
        <Defs>
          <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={0} cy={0} fx={0} fy={0} r={50}>
            <Stop offset={0} stopColor={colors.text} stopOpacity={0.85} />
            <Stop offset={0.45} stopColor={colors.coin} stopOpacity={0.35} />
            <Stop offset={1} stopColor={colors.coin} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={50} fill={fill} />
        {hasRays &&
          RAY_ANGLES_DEG.map((angle) => (
            <Path key={angle} d="M0 0 L-6 -50 H6z" fill={fill} transform={`rotate(${angle})`} />
          ))}
      </Svg>
    </Animated.View>
  );
}

/** A star that flies outwards. `index` determines its direction, distance, size, colour and delay. */
export function Sparkle({ progress, radius, index }: EffectProps & { index: number }): ReactNode {
  const angleRad = index * GOLDEN_ANGLE_RAD;
  const maxDistance = radius * (0.7 + 0.1 * (index % 4));
  const startProgress = 0.06 + 0.05 * (index % 7);
  const size = 14 + 6 * (index % 3);

  const flightStyle = useAnimatedStyle(() => {
    const flight = interpolate(progress.get(), [startProgress, startProgress + 0.5], [0, 1], 'clamp');
    const distance = maxDistance * (1 - (1 - flight) ** 3);
    return {
      transform: [
        { translateX: distance * Math.cos(angleRad) },
        { translateY: distance * Math.sin(angleRad) },
        { scale: Math.sin(Math.PI * flight) },
        { rotate: `${120 * flight}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.layer, flightStyle]}>
      <Svg width={size} height={size} viewBox="0 0 16 16">
        <Path d="M8 0 Q9 7 16 8 Q9 9 8 16 Q7 9 0 8 Q7 7 8 0z" fill={SPARKLE_COLORS[index % SPARKLE_COLORS.length]} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
