import Slider, { type SliderProps } from '@react-native-community/slider';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Carousel } from '../../../ui/Carousel';
import { Text } from '../../../ui/Text';
import { colors, MIN_TARGET_SIZE, radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import type { Draft } from '../../post/draft';
import type { ApplyEdit } from './use-edit-history';

export const TILE_SIZE = 52;

export const PALETTE = {
  White: '#FFFFFF',
  Black: '#000000',
  Red: '#FF3B4E',
  Orange: '#FF9330',
  Yellow: '#FFDD3C',
  Green: '#3DDC84',
  Blue: '#3D9BFF',
  Purple: '#9B6BFF',
  Pink: '#FF8AD0',
};

export interface PanelProps {
  draft: Draft;
  applyEdit: ApplyEdit;
}

export function ScrollRow({ children }: PropsWithChildren): ReactNode {
  return <Carousel contentContainerStyle={styles.scrollContent}>{children}</Carousel>;
}

interface TileProps extends PropsWithChildren {
  /** The name of a filter or an effect. Undefined stands for none. */
  name: string | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function Tile({ name = 'none', isSelected, onPress, children }: TileProps): ReactNode {
  const label = name.charAt(0).toUpperCase() + name.slice(1);
  return (
    <Touchable role="radio" aria-label={label} aria-checked={isSelected} onPress={onPress} style={styles.tile}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.tileContent}>{children}</View>
      </View>
      <Text variant="micro" color={isSelected ? 'accent' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ColorPicker({
  color,
  onChange,
}: {
  color: string | undefined;
  onChange: (color: string) => void;
}): ReactNode {
  return (
    <ScrollRow>
      {Object.entries(PALETTE).map(([name, value]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={value === color}
          onPress={() => onChange(value)}
          style={styles.swatchTarget}
        >
          <View style={[styles.ring, value === color && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: value }]} />
          </View>
        </Touchable>
      ))}
    </ScrollRow>
  );
}

export function StudioSlider(props: Omit<SliderProps, 'ref'>): ReactNode {
  return (
    <Slider
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.text}
      style={styles.slider}
      {...props}
    />
  );
}

interface SliderRowProps extends Pick<SliderProps, 'minimumValue' | 'maximumValue' | 'onValueChange'> {
  label: string;
  value: number;
  unit?: string;
}

export function SliderRow({ label, unit = '', ...sliderProps }: SliderRowProps): ReactNode {
  return (
    <View style={styles.sliderRow}>
      <Text variant="caption" style={styles.sliderLabel}>
        {label}
      </Text>
      <View style={styles.sliderTrack}>
        <StudioSlider aria-label={label} step={1} {...sliderProps} />
      </View>
      <Text variant="caption" color="textMuted" style={styles.sliderValue}>
        {`${sliderProps.value}${unit}`}
      </Text>
    </View>
  );
}

/** Shows a value from 0 to 1 as a percentage. */
export function PercentRow({
  label,
  value,
  onChange,
}: {
  label: string;
  value: number;
  onChange: (value: number) => void;
}): ReactNode {
  return (
    <SliderRow
      label={label}
      unit="%"
      value={Math.round(100 * value)}
      maximumValue={100}
      onValueChange={(percent) => onChange(percent / 100)}
    />
  );
}

const styles = StyleSheet.create({
  scrollContent: { alignItems: 'center', gap: 0, paddingHorizontal: spacing.sm },
  tile: { alignItems: 'center', gap: spacing.xs, padding: spacing.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.full, borderColor: colors.transparent },
  selectedRing: { borderColor: colors.accent },
  tileContent: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  swatchTarget: { alignItems: 'center', justifyContent: 'center' },
  swatch: { width: 26, height: 26, borderRadius: radii.full, borderWidth: 1, borderColor: colors.track },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  sliderLabel: { minWidth: 56 },
  sliderTrack: { flex: 1 },
  slider: { height: MIN_TARGET_SIZE },
  sliderValue: { minWidth: 40, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
