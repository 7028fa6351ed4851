import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { PORTRAIT_FRAME_SIZE } from './frame-size';

/** The area of the picture in the camera and in the editor. It takes the free height, up to that of a portrait frame. */
export function Stage({ style, ...props }: ViewProps): ReactNode {
  const maxHeight = (useWindowDimensions().width * PORTRAIT_FRAME_SIZE.height) / PORTRAIT_FRAME_SIZE.width;
  return <View style={[styles.stage, { maxHeight }, style]} {...props} />;
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
