import Slider from '@react-native-community/slider';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { colors, MIN_TARGET_SIZE, radii, spacing } from '../../ui/theme';

interface CoverPickerProps {
  uri: string;
  durationSec: number;
  coverTimeSec: number;
  onChange: (coverTimeSec: number) => void;
}

function showFrame(player: VideoPlayer, timeSec: number): void {
  player.currentTime = timeSec;
}

export function CoverPicker({ uri, durationSec, coverTimeSec, onChange }: CoverPickerProps): ReactNode {
  const player = useVideoPlayer(uri);
  useEventListener(player, 'sourceLoad', () => showFrame(player, coverTimeSec));
  return (
    <View style={styles.picker}>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="cover"
        surfaceType="textureView"
        style={styles.preview}
      />
      <View style={styles.controls}>
        <Text variant="label">Cover</Text>
        <Text variant="caption" color="textMuted">
          Slide to pick the frame people see first.
        </Text>
        <Slider
          aria-label="Cover frame"
          value={coverTimeSec}
          maximumValue={durationSec}
          onValueChange={(timeSec) => showFrame(player, timeSec)}
          onSlidingComplete={onChange}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.text}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  preview: { width: 96, height: 128, overflow: 'hidden', borderRadius: radii.sm, backgroundColor: colors.surface },
  controls: { flex: 1 },
  slider: { height: MIN_TARGET_SIZE },
});
