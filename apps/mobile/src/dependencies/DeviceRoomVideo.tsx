import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type MediaStream, RTCView } from 'react-native-webrtc';
import type { RoomVideoProps } from './rooms';

export function DeviceRoomVideo({ stream, isMirrored, isOverlay }: RoomVideoProps): ReactNode {
  return (
    <RTCView
      streamURL={(stream as MediaStream).toURL()}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
