import { Path } from '@shopify/react-native-skia';
import type { Size } from '@short-video/contract/edit-spec';
import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Brush, Overlay, Point, Stroke } from '../edit-state';
import { createBrushPaint, formatStrokePath } from './overlay-pictures';
import { OverlayCanvas } from './OverlayCanvas';
import { useDrawnItems } from './use-drawn-items';

interface DrawingLayerProps {
  overlay: Overlay;
  frame: Size;
  viewSize: Size;
  brush: Brush;
  onChange: (strokes: Stroke[]) => void;
}

/** Four decimals are finer than a pixel, and keep the stored draft small. */
function toFramePoint({ x, y }: Point, viewSize: Size): Point {
  'worklet';
  return { x: Number((x / viewSize.width).toFixed(4)), y: Number((y / viewSize.height).toFixed(4)) };
}

/** The overlay, on which a finger draws strokes. */
export function DrawingLayer({ overlay, frame, viewSize, brush, onChange }: DrawingLayerProps): ReactNode {
  const { strokes } = overlay;
  const drawnItems = useDrawnItems(overlay.items);
  const points = useSharedValue<Point[]>([]);
  const isDrawing = useSharedValue(false);
  const path = useDerivedValue(() => formatStrokePath(points.get(), frame));
  const paint = useMemo(() => createBrushPaint(brush), [brush]);

  // A finished stroke stays on screen until the draft has it.
  useEffect(() => {
    if (!isDrawing.get()) points.set([]);
  }, [strokes, points, isDrawing]);

  const addStroke = (strokePoints: Point[]): void => onChange([...strokes, { ...brush, points: strokePoints }]);
  const gesture = usePanGesture({
    testID: 'draw',
    minDistance: 0,
    maxPointers: 1,
    onBegin: (event) => {
      isDrawing.set(true);
      points.set([toFramePoint(event, viewSize)]);
    },
    onUpdate: (event) => points.set([...points.get(), toFramePoint(event, viewSize)]),
    onFinalize: () => {
      isDrawing.set(false);
      scheduleOnRN(addStroke, points.get());
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View aria-label="Drawing area" collapsable={false} style={StyleSheet.absoluteFill}>
        <OverlayCanvas
          frame={frame}
          viewSize={viewSize}
          strokes={strokes}
          drawnItems={drawnItems}
          activeStroke={<Path path={path} paint={paint} />}
        />
      </View>
    </GestureDetector>
  );
}
