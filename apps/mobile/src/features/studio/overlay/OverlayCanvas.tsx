import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import type { Size } from '@short-video/contract/edit-spec';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import type { Placement, Stroke } from '../edit-state';
import { createStrokesPicture } from './overlay-pictures';
import { getPlacementMatrix } from './placement';
import type { DrawnItem } from './use-drawn-items';

/** The item under the user's fingers, whose placement is not yet in the draft. */
export type MovingItem = { id: string; placement: Placement } | null;

interface PlacedPictureProps {
  drawnItem: DrawnItem;
  frame: Size;
  movingItem?: SharedValue<MovingItem>;
}

function PlacedPicture({ drawnItem: { item, picture }, frame, movingItem }: PlacedPictureProps): ReactNode {
  const matrix = useDerivedValue(() => {
    const moving = movingItem?.get();
    return getPlacementMatrix(moving?.id === item.id ? moving.placement : item.placement, frame);
  });
  return (
    <Group matrix={matrix}>
      <Picture picture={picture} />
    </Group>
  );
}

interface OverlayCanvasProps extends Omit<PlacedPictureProps, 'drawnItem'> {
  viewSize: Size;
  strokes: Stroke[];
  drawnItems: DrawnItem[];
  /** A Skia element. */
  activeStroke?: ReactNode;
}

export function OverlayCanvas({
  frame,
  viewSize,
  strokes,
  drawnItems,
  movingItem,
  activeStroke,
}: OverlayCanvasProps): ReactNode {
  const { width, height } = frame;
  const strokesPicture = useMemo(() => createStrokesPicture(strokes, { width, height }), [strokes, width, height]);
  return (
    <View style={styles.layer}>
      <Canvas style={viewSize}>
        <Group transform={[{ scale: viewSize.width / width }]}>
          <Picture picture={strokesPicture} />
          {activeStroke}
          {drawnItems.map((drawnItem) => (
            <PlacedPicture key={drawnItem.item.id} drawnItem={drawnItem} frame={frame} movingItem={movingItem} />
          ))}
        </Group>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
