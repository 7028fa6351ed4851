import { Canvas, Fill, RadialGradient } from '@shopify/react-native-skia';
import { MAX_VIDEO_DURATION_SEC, type Size } from '@short-video/contract/edit-spec';
import { type EffectName, FLASH, PULSE, SHAKE, VIGNETTE } from '@short-video/contract/effects';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const VIGNETTE_STOP_COUNT = 11;
const VIGNETTE_COLORS = Array.from({ length: VIGNETTE_STOP_COUNT }, (_stop, index) => {
  const brightness = Math.cos((VIGNETTE.angleRad * index) / (VIGNETTE_STOP_COUNT - 1)) ** 4;
  return `rgba(0, 0, 0, ${(1 - brightness).toFixed(3)})`;
});

function getTransform(effect: EffectName | undefined, timeSec: number, { width, height }: Size) {
  'worklet';
  const getAngleRad = (periodSec: number): number => (2 * Math.PI * timeSec) / periodSec;
  if (effect === 'mirror') return [{ scaleX: -1 }];
  if (effect === 'pulse') return [{ scale: 1 + (PULSE.amplitude * (1 - Math.cos(getAngleRad(PULSE.periodSec)))) / 2 }];
  if (effect !== 'shake') return [{ scale: 1 }];

  const amplitude = (1 - SHAKE.cropRatio) / 2;
  return [
    { scale: 1 / SHAKE.cropRatio },
    { translateX: -width * amplitude * Math.sin(getAngleRad(SHAKE.periodXSec)) },
    { translateY: -height * amplitude * Math.sin(getAngleRad(SHAKE.periodYSec)) },
  ];
}

function Vignette({ size }: { size: Size }): ReactNode {
  const center = { x: size.width / 2, y: size.height / 2 };
  return (
    <View style={StyleSheet.absoluteFill}>
      <Canvas style={size}>
        <Fill>
          <RadialGradient c={center} r={Math.hypot(center.x, center.y)} colors={VIGNETTE_COLORS} />
        </Fill>
      </Canvas>
    </View>
  );
}

interface EffectViewProps extends PropsWithChildren {
  effect: EffectName | undefined;
  size: Size;
  isPlaying: boolean;
  /** The time in the rendered video at which playback starts. */
  startSec: number;
  /** A new value restarts the effect from `startSec`. */
  restartKey: unknown;
}

/** Shows an effect with the formulas that the server renders. */
export function EffectView({ effect, size, isPlaying, startSec, restartKey, children }: EffectViewProps): ReactNode {
  const timeSec = useSharedValue(startSec);
  useEffect(() => {
    timeSec.set(startSec);
    if (!isPlaying || !effect) return;
    const timing = { duration: 1000 * MAX_VIDEO_DURATION_SEC, easing: Easing.linear };
    timeSec.set(withTiming(startSec + MAX_VIDEO_DURATION_SEC, timing));
  }, [timeSec, effect, isPlaying, startSec, restartKey]);

  const transformStyle = useAnimatedStyle(() => ({ transform: getTransform(effect, timeSec.get(), size) }));
  const flashStyle = useAnimatedStyle(() => ({
    opacity: FLASH.maxOpacity * Math.sin((Math.PI * timeSec.get()) / FLASH.periodSec) ** FLASH.exponent,
  }));

  return (
    <View style={styles.container}>
      <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>{children}</Animated.View>
      {effect === 'flash' && <Animated.View style={[styles.flash, flashStyle]} />}
      {effect === 'vignette' && <Vignette size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  flash: { ...StyleSheet.absoluteFill, backgroundColor: 'white' },
});
