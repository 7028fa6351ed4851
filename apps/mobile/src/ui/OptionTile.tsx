import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from './theme';
import { Touchable } from './Touchable';

/** One choice in a grid. The selected one has an accent border. */
export function OptionTile({
  isSelected,
  style,
  ...props
}: ComponentProps<typeof Touchable> & { isSelected: boolean }): ReactNode {
  return <Touchable {...props} style={[styles.tile, isSelected && styles.selectedTile, style]} />;
}

const styles = StyleSheet.create({
  tile: {
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.surfaceRaised },
});
