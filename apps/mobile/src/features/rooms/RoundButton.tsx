import type { ReactNode } from 'react';
import type { IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { type ColorName, colors, MIN_TARGET_SIZE, radii } from '../../ui/theme';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  size?: number;
  iconColor?: ColorName;
  /** Fills the button, and makes its icon dark. A selected button is filled white. */
  fillColor?: 'danger' | 'success' | 'accent';
  isSelected?: boolean;
  isDisabled?: boolean;
}

/** A control over video. */
export function RoundButton({ size = MIN_TARGET_SIZE, iconColor, fillColor, ...props }: RoundButtonProps): ReactNode {
  const fill = props.isSelected ? 'text' : fillColor;
  return (
    <IconButton
      {...props}
      size={size / 2}
      color={fill ? 'background' : iconColor}
      style={{ width: size, height: size, borderRadius: radii.full, backgroundColor: colors[fill ?? 'surfaceRaised'] }}
    />
  );
}
