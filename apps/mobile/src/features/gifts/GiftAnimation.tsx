import type { Gift } from '@short-video/contract/gifts';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Avatar } from '../../ui/Avatar';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { GiftArt } from './GiftArt';
import { Glow, Sparkle } from './GiftEffects';
import type { SentGift } from './use-gift-queue';

/** `widthRatio` is the size of the drawing, as a fraction of the window's width. */
const ANIMATIONS: Record<Gift['animation'], { durationMs: number; widthRatio: number; sparkleCount: number }> = {
  pop: { durationMs: 2200, widthRatio: 0.3, sparkleCount: 8 },
  rise: { durationMs: 3200, widthRatio: 0.48, sparkleCount: 14 },
  burst: { durationMs: 3200, widthRatio: 0.44, sparkleCount: 21 },
};

function MovingGift({ gift, progress }: { gift: Gift; progress: SharedValue<number> }): ReactNode {
  const { width, height } = useWindowDimensions();
  const { widthRatio, sparkleCount } = ANIMATIONS[gift.animation];
  const size = width * widthRatio;
  const isRising = gift.animation === 'rise';

  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    // A cubic curve enters fast from below, hovers in the middle, and leaves fast.
    const translateY = isRising ? 0.7 * height * (1 - 2 * time) ** 3 : 0;
    // A damped oscillation around the full size.
    const scale = isRising ? 1 : 1 - Math.exp(-14 * time) * Math.cos(30 * time);
    return { transform: [{ translateY }, { scale }, { rotate: `${5 * Math.sin(14 * time)}deg` }] };
  });

  return (
    <Animated.View style={[styles.gift, motionStyle]}>
      <Glow progress={progress} radius={1.1 * size} hasRays={gift.animation === 'burst'} />
      {Array.from({ length: sparkleCount }, (_, index) => (
        <Sparkle key={index} index={index} progress={progress} radius={size} />
      ))}
      <View>
        <GiftArt giftId={gift.id} size={size} />
      </View>
    </Animated.View>
  );
}

/** Fills its parent and takes no touches. Give each gift its own `key`. With reduced motion it only fades. */
export function GiftAnimation({ gift, sender, onEnd }: Omit<SentGift, 'id'> & { onEnd: () => void }): ReactNode {
  const { durationMs } = ANIMATIONS[gift.animation];
  const description = `${sender.name} sent ${gift.name}`;
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(description);
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
    const timer = setTimeout(() => handleEnd(), durationMs);
    return () => clearTimeout(timer);
  }, [description, durationMs, progress]);

  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.06, 0.88, 1], [0, 1, 1, 0]),
  }));

  return (
    <Animated.View style={[styles.overlay, fadeStyle]}>
      {isMotionReduced ? <GiftArt giftId={gift.id} size={120} /> : <MovingGift gift={gift} progress={progress} />}
      <View accessible aria-label={description} style={styles.banner}>
        <Avatar user={sender} size={36} />
        <View style={styles.texts}>
          <Text variant="label" isOverVideo numberOfLines={1}>
            {sender.name}
          </Text>
          <Text variant="caption" color="coin" isOverVideo>{`sent ${gift.name}`}</Text>
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    // Keeps the banner above a live room's comments.
    paddingBottom: '30%',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  gift: { alignItems: 'center', justifyContent: 'center' },
  banner: {
    maxWidth: '75%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.scrimStrong,
  },
  texts: { flexShrink: 1 },
});
