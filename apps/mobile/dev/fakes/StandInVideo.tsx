import type { RtcStream } from '@short-video/client/rooms/webrtc';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import type { RoomVideoProps } from '../../src/dependencies/rooms';

export interface FakeStream extends RtcStream {
  /** Selects the colours. */
  index: number;
}

const GOLDEN_ANGLE_DEGREES = 137;
const SKIN_COLORS = ['#C68B64', '#F0C3A0', '#8A5A3C', '#E0A87E'];
const HAIR_COLOR = '#2A1E22';

/** A drawn person instead of the picture of a camera. */
export function StandInVideo({ stream, isMirrored }: RoomVideoProps): ReactNode {
  const { index } = stream as FakeStream;
  const hue = (200 + index * GOLDEN_ANGLE_DEGREES) % 360;
  const skinColor = SKIN_COLORS[index % SKIN_COLORS.length];
  return (
    <LinearGradient
      testID="room-video"
      colors={[`hsl(${hue}, 45%, 46%)`, `hsl(${(hue + 40) % 360}, 45%, 22%)`]}
      style={[StyleSheet.absoluteFill, isMirrored && styles.mirrored]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 90 160" preserveAspectRatio="xMidYMid slice">
        <Circle cx={70} cy={38} r={16} fill="white" opacity={0.1} />
        <Rect x={40} y={80} width={10} height={20} fill={skinColor} />
        <Path d="M10 160 V122 Q10 98 38 95 Q45 102 52 95 Q80 98 80 122 V160 Z" fill={`hsl(${hue}, 35%, 16%)`} />
        <Ellipse cx={45} cy={66} rx={17} ry={19} fill={HAIR_COLOR} />
        <Ellipse cx={45} cy={71} rx={14} ry={16} fill={skinColor} />
        <Path d="M30 68 Q32 50 48 52 Q60 54 60 68 Q52 64 49 58 Q42 66 30 68 Z" fill={HAIR_COLOR} />
        <Circle cx={39.5} cy={72} r={1.3} fill={HAIR_COLOR} />
        <Circle cx={50.5} cy={72} r={1.3} fill={HAIR_COLOR} />
        <Path d="M40.5 78.5 Q45 83 49.5 78.5" stroke={HAIR_COLOR} strokeLinecap="round" fill="none" />
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
