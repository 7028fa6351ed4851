import { type ReactNode, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSnapshot } from 'valtio';
import { playHaptic } from '../../../ui/haptics';
import { colors, radii } from '../../../ui/theme';
import type { Recorder } from './recorder';

const HOLD_DELAY_MS = 250;
/** A thumb drifts while it holds the button. */
const HOLD_RETENTION_OFFSET = 400;
const RING_SIZE = 80;
const CORE_SIZE = 62;

const STOP_LABELS = { countdown: 'Cancel timer', recording: 'Stop recording', saving: 'Saving' };

/** A tap starts or stops a recording. A hold records until the release. */
export function RecordButton({ recorder, isLimitReached }: { recorder: Recorder; isLimitReached: boolean }): ReactNode {
  const { phase, mediaType, isReady, timerSec } = useSnapshot(recorder.state);
  const isHoldingRef = useRef(false);
  const isPhoto = mediaType === 'image';
  const isIdle = phase === 'idle';
  const isDisabled = isIdle ? !isReady || isLimitReached : phase === 'saving';
  const startLabel = isPhoto ? 'Take photo' : 'Record';

  function toggleCapture(): void {
    playHaptic();
    if (isIdle) recorder.startCapture();
    else recorder.stopCapture();
  }

  function startHold(): void {
    isHoldingRef.current = isIdle && !isPhoto && timerSec === 0;
    toggleCapture();
  }

  function endHold(): void {
    if (isHoldingRef.current) recorder.stopCapture();
    isHoldingRef.current = false;
  }

  const coreStyle = useAnimatedStyle(() => ({
    borderRadius: withTiming(isIdle ? CORE_SIZE / 2 : radii.md),
    transform: [{ scale: withTiming(isIdle ? 1 : 0.5) }],
  }));

  return (
    <Pressable
      role="button"
      aria-label={isIdle ? startLabel : STOP_LABELS[phase]}
      disabled={isDisabled}
      delayLongPress={HOLD_DELAY_MS}
      pressRetentionOffset={HOLD_RETENTION_OFFSET}
      onPress={toggleCapture}
      onLongPress={startHold}
      onPressOut={endHold}
      style={[styles.ring, isDisabled && styles.dimmed]}
    >
      <Animated.View style={[styles.core, isPhoto && styles.photoCore, coreStyle]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 5,
    borderColor: colors.text,
  },
  dimmed: { opacity: 0.4 },
  core: { width: CORE_SIZE, height: CORE_SIZE, backgroundColor: colors.danger },
  photoCore: { backgroundColor: colors.text },
});
