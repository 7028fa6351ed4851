import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, TextInput as NativeTextInput } from 'react-native';
import { colors, MAX_FONT_SCALE, MIN_TARGET_SIZE, typography } from './theme';

/** The base of every input: the theme's text, placeholder, caret and keyboard. It has no frame. */
export function TextInput({ style, ...props }: ComponentProps<typeof NativeTextInput>): ReactNode {
  return (
    <NativeTextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE.default}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: MIN_TARGET_SIZE, color: colors.text, fontSize: typography.heading.fontSize },
});
