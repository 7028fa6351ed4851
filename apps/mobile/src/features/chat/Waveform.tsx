import { Canvas, Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { type ColorName, colors } from '../../ui/theme';
import { WAVEFORM_BAR_COUNT } from './waveform-levels';

const BAR_WIDTH = 2.5;
const BAR_PITCH = 4.5;
const SIZE = { width: WAVEFORM_BAR_COUNT * BAR_PITCH, height: 28 };
const UNPLAYED_OPACITY = 0.45;

interface WaveformProps {
  /** One per bar, from 0 to 1. */
  levels: number[];
  color: ColorName;
  /** The played fraction. It is a shared value, so playback re-renders nothing. */
  progress?: SharedValue<number>;
}

function createBarPath(level: number, index: number): string {
  const length = Math.max(0.5, level * (SIZE.height - BAR_WIDTH));
  return `M${(index + 0.5) * BAR_PITCH} ${(SIZE.height - length) / 2}v${length}`;
}

export function Waveform({ levels, color, progress }: WaveformProps): ReactNode {
  const playedRect = useDerivedValue(
    () => ({ x: 0, y: 0, width: (progress?.get() ?? 0) * SIZE.width, height: SIZE.height }),
    [progress],
  );
  const path = `M0 0${levels.map(createBarPath).join('')}`;
  return (
    <Canvas style={SIZE} pointerEvents="none">
      <Group color={colors[color]} style="stroke" strokeWidth={BAR_WIDTH} strokeCap="round">
        <Path path={path} opacity={UNPLAYED_OPACITY} />
        <Group clip={playedRect}>
          <Path path={path} />
        </Group>
      </Group>
    </Canvas>
  );
}
