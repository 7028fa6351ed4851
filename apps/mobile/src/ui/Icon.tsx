import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { type ColorName, colors, overVideoShadow } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  isOverVideo?: boolean;
}

/** Decorative. The control around it carries the label. */
export function Icon({ name, size = 24, color = 'text', isOverVideo }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={isOverVideo && overVideoShadow} />;
}
