import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type ColorName, colors, radii, spacing } from './theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'text' },
  danger: { background: 'surfaceRaised', foreground: 'danger' },
  plain: { background: 'transparent', foreground: 'accent' },
} as const;

/** A disabled button is dimmed, and only a white label on a dark fill stays legible. */
function getDisabledColors(variant: keyof typeof VARIANTS): { background: ColorName; foreground: ColorName } {
  return { background: variant === 'plain' ? 'transparent' : 'surfaceRaised', foreground: 'text' };
}

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** For a label that is ambiguous without the surrounding row. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For a list row. It looks smaller, and its target keeps its size. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const { background, foreground } = isDisabled ? getDisabledColors(variant) : VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => void onPress()}
      style={[styles.button, isCompact && styles.compactButton, style]}
    >
      <View style={[styles.fill, isCompact && styles.compactFill, { backgroundColor: colors[background] }]} />
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={18} color={foreground} />
      )}
      <Text variant="label" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  compactButton: { paddingHorizontal: spacing.md },
  fill: { ...StyleSheet.absoluteFill, borderRadius: radii.md },
  compactFill: { top: 5, bottom: 5 },
  label: { flexShrink: 1 },
});
