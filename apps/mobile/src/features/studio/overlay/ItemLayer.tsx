import type { Size } from '@short-video/contract/edit-spec';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { MIN_TARGET_SIZE } from '../../../ui/theme';
import type { Overlay, OverlayItem, Placement } from '../edit-state';
import { OverlayCanvas } from './OverlayCanvas';
import { type DrawnItem, useDrawnItems } from './use-drawn-items';
import { useItemGesture } from './use-item-gesture';

interface ItemLayerProps {
  overlay: Overlay;
  frame: Size;
  viewSize: Size;
  /** The item that the text editor shows instead. */
  hiddenItemId: string | undefined;
  onChange: (items: OverlayItem[]) => void;
  onPressItem: (itemId: string) => void;
}

/** The box by which a screen reader finds an item on the canvas. */
function getTargetStyle({ item: { placement }, ...size }: DrawnItem, frame: Size, viewSize: Size): ViewStyle {
  const scale = (placement.scale * viewSize.width) / frame.width;
  const width = Math.max(MIN_TARGET_SIZE, size.width * scale);
  const height = Math.max(MIN_TARGET_SIZE, size.height * scale);
  return {
    position: 'absolute',
    left: placement.x * viewSize.width - width / 2,
    top: placement.y * viewSize.height - height / 2,
    width,
    height,
    transform: [{ rotate: `${placement.rotationRad}rad` }],
  };
}

/** The overlay, with text and stickers that can be moved and pressed. */
export function ItemLayer({
  overlay,
  frame,
  viewSize,
  hiddenItemId,
  onChange,
  onPressItem,
}: ItemLayerProps): ReactNode {
  const drawnItems = useDrawnItems(overlay.items);
  const onMove = (itemId: string, placement: Placement): void =>
    onChange(overlay.items.map((item) => (item.id === itemId ? { ...item, placement } : item)));
  const { gesture, movingItem } = useItemGesture({ drawnItems, frame, viewSize, onMove, onTap: onPressItem });
  const visibleItems = drawnItems.filter(({ item }) => item.id !== hiddenItemId);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <OverlayCanvas
          frame={frame}
          viewSize={viewSize}
          strokes={overlay.strokes}
          drawnItems={visibleItems}
          movingItem={movingItem}
        />
        {visibleItems.map((drawnItem) => {
          const { item } = drawnItem;
          return (
            <View
              key={item.id}
              accessible
              role="button"
              aria-label={item.type === 'text' ? `Edit text: ${item.text}` : `Edit sticker: ${item.sticker}`}
              accessibilityActions={[{ name: 'activate' }]}
              onAccessibilityAction={() => onPressItem(item.id)}
              style={getTargetStyle(drawnItem, frame, viewSize)}
            />
          );
        })}
      </View>
    </GestureDetector>
  );
}
