import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { formatDuration } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, MIN_TARGET_SIZE, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { VoiceRecorder } from './use-voice-recorder';
import type { CaptureProgress } from './voice-capture';
import { Waveform } from './Waveform';
import { WAVEFORM_BAR_COUNT } from './waveform-levels';

const CANCEL_DISTANCE = 100;

/** Records while it is held. With a screen reader, one activation starts and the next one sends. */
export function RecordButton({ recorder }: { recorder: VoiceRecorder }): ReactNode {
  const { startRecording, sendRecording, cancelRecording } = recorder;
  const isRecording = recorder.progress !== null;
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const holdGesture = usePanGesture({
    testID: 'record-voice',
    minDistance: 0,
    onBegin: () => scheduleOnRN(startRecording),
    onUpdate: ({ translationX }) => {
      const isCancelled = translationX < -CANCEL_DISTANCE;
      offsetX.set(isCancelled ? 0 : Math.min(0, translationX));
      if (isCancelled) scheduleOnRN(cancelRecording);
    },
    onFinalize: () => {
      offsetX.set(withTiming(0));
      scheduleOnRN(sendRecording);
    },
  });

  return (
    <GestureDetector gesture={holdGesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={isRecording ? 'Send voice message' : 'Record voice message'}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={isRecording ? sendRecording : startRecording}
        style={[styles.button, isRecording && styles.recordingButton, dragStyle]}
      >
        <Icon name={isRecording ? 'mic' : 'mic-outline'} color={isRecording ? 'onAccent' : 'text'} />
      </Animated.View>
    </GestureDetector>
  );
}

export function RecordingBar({ progress, onCancel }: { progress: CaptureProgress; onCancel: () => void }): ReactNode {
  return (
    <View style={styles.bar}>
      <Text variant="label" color="danger">
        {formatDuration(Math.floor(progress.durationSec))}
      </Text>
      <View style={styles.levels}>
        <Waveform levels={progress.levels.slice(-WAVEFORM_BAR_COUNT)} color="text" />
      </View>
      <Touchable aria-label="Cancel recording" onPress={onCancel} style={styles.cancelHint}>
        <Icon name="chevron-back" size={14} color="textMuted" />
        <Text variant="caption" color="textMuted">
          Slide to cancel
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  recordingButton: { backgroundColor: colors.danger },
  bar: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surfaceRaised,
  },
  levels: { flex: 1, overflow: 'hidden' },
  cancelHint: { flexDirection: 'row', alignItems: 'center' },
});
