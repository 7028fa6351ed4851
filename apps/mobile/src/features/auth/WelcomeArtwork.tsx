import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../ui/theme';

/** Three fanned-out video cards. */
export function WelcomeArtwork(): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Svg aria-hidden width="100%" height={Math.max(110, 0.6 * height - 230)} viewBox="0 0 320 220">
      <G transform="rotate(-12 90 200)">
        <Rect x={42} y={34} width={100} height={168} rx={16} fill={colors.surfaceRaised} />
        <Path d="M78 132c-30-20-22-44-7-42 4 1 6 4 7 7 1-3 3-6 7-7 15-2 23 22-7 42Z" fill={colors.danger} />
      </G>
      <G transform="rotate(12 230 200)">
        <Rect x={178} y={34} width={100} height={168} rx={16} fill={colors.surfaceRaised} />
        <Path d="M234 126V96l24-6v30" fill="none" stroke={colors.text} strokeWidth={4} strokeLinejoin="round" />
        <Circle cx={229} cy={126} r={7} fill={colors.text} />
        <Circle cx={253} cy={120} r={7} fill={colors.text} />
      </G>
      <Rect
        x={100}
        y={8}
        width={120}
        height={204}
        rx={20}
        fill={colors.accent}
        stroke={colors.background}
        strokeWidth={6}
      />
      <Path
        d="M146 88v44l38-22Z"
        fill={colors.onAccent}
        stroke={colors.onAccent}
        strokeWidth={8}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
