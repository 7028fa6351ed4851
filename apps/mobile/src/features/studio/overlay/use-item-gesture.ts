import type { Size } from '@short-video/contract/edit-spec';
import { useEffect } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Placement } from '../edit-state';
import type { MovingItem } from './OverlayCanvas';
import { containsPoint } from './placement';
import type { DrawnItem } from './use-drawn-items';

const MIN_SCALE = 0.3;
const MAX_SCALE = 8;

interface ItemGestureParams {
  drawnItems: DrawnItem[];
  frame: Size;
  viewSize: Size;
  onMove: (itemId: string, placement: Placement) => void;
  onTap: (itemId: string) => void;
}

/** Taps, drags, pinches and rotates the topmost item under the touch. The second finger may be anywhere in the frame. */
export function useItemGesture({ drawnItems, frame, viewSize, onMove, onTap }: ItemGestureParams) {
  const movingItem = useSharedValue<MovingItem>(null);
  const activeGestureCount = useSharedValue(0);
  const touchStart = useSharedValue({ x: 0, y: 0 });
  const targets = drawnItems
    .map(({ item: { id, placement }, width, height }) => ({ id, placement, width, height }))
    .reverse();

  // The moved item keeps its position until the draft has it, so that it does not jump back for a frame.
  useEffect(() => {
    if (activeGestureCount.get() === 0) movingItem.set(null);
  }, [drawnItems, movingItem, activeGestureCount]);

  const findTarget = (viewX: number, viewY: number): MovingItem => {
    'worklet';
    const point = { x: viewX / viewSize.width, y: viewY / viewSize.height };
    return targets.find((target) => containsPoint(target, point, frame)) ?? null;
  };

  const startGesture = (viewX: number, viewY: number): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
    if (activeGestureCount.get() > 1 && movingItem.get()) return;
    movingItem.set(findTarget(viewX, viewY));
  };

  const applyChange = ({ changeX = 0, changeY = 0, scaleChange = 1, rotationChange = 0 }): void => {
    'worklet';
    const moving = movingItem.get();
    if (!moving) return;
    const { x, y, scale, rotationRad } = moving.placement;
    const placement = {
      x: clamp(x + changeX / viewSize.width, 0, 1),
      y: clamp(y + changeY / viewSize.height, 0, 1),
      scale: clamp(scale * scaleChange, MIN_SCALE, MAX_SCALE),
      rotationRad: rotationRad + rotationChange,
    };
    movingItem.set({ id: moving.id, placement });
  };

  const endGesture = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    const moving = movingItem.get();
    if (moving && activeGestureCount.get() === 0) scheduleOnRN(onMove, moving.id, moving.placement);
  };

  const drag = usePanGesture({
    testID: 'drag-item',
    averageTouches: true,
    // On activation the finger may have left a small item, and the translation restarts from 0.
    onBegin: ({ x, y }) => touchStart.set({ x, y }),
    onActivate: () => startGesture(touchStart.get().x, touchStart.get().y),
    onUpdate: applyChange,
    onDeactivate: endGesture,
  });
  const pinch = usePinchGesture({
    testID: 'pinch-item',
    onActivate: ({ focalX, focalY }) => startGesture(focalX, focalY),
    onUpdate: applyChange,
    onDeactivate: endGesture,
  });
  const rotation = useRotationGesture({
    testID: 'rotate-item',
    onActivate: ({ anchorX, anchorY }) => startGesture(anchorX, anchorY),
    onUpdate: applyChange,
    onDeactivate: endGesture,
  });
  const tap = useTapGesture({
    testID: 'tap-item',
    onActivate: ({ x, y }) => {
      const target = findTarget(x, y);
      if (target) scheduleOnRN(onTap, target.id);
    },
  });
  return { gesture: useCompetingGestures(useSimultaneousGestures(drag, pinch, rotation), tap), movingItem };
}
