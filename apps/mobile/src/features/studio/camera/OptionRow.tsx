import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { colors, MAX_FONT_SCALE, radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface Option {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** A compact radio group over the camera's picture. */
export function OptionRow({ label, options }: { label: string; options: Option[] }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={option.isSelected}
          onPress={option.onSelect}
          style={styles.target}
        >
          <View style={[styles.pill, option.isSelected && styles.selectedPill]}>
            <Text
              variant="label"
              color={option.isSelected ? 'background' : 'text'}
              isOverVideo={!option.isSelected}
              maxFontSizeMultiplier={MAX_FONT_SCALE.overVideo}
            >
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'center' },
  target: { justifyContent: 'center' },
  pill: { alignItems: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.full },
  selectedPill: { backgroundColor: colors.text },
});
