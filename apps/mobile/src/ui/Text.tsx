import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, colors, MAX_FONT_SCALE, overVideoShadow, typography } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  isOverVideo?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isOverVideo,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={isOverVideo ? MAX_FONT_SCALE.overVideo : MAX_FONT_SCALE.default}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        isOverVideo && overVideoShadow,
        style,
      ]}
      {...props}
    />
  );
}
