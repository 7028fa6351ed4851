import type { Size } from '@short-video/contract/edit-spec';
import type { Placement, Point } from '../edit-state';

/** Keeps a small item as easy to grab as a button. In frame pixels. */
const TOUCH_MARGIN_PX = 40;

/** The row-major 3x3 matrix from an item's coordinates to frame pixels. */
export function getPlacementMatrix({ x, y, scale, rotationRad }: Placement, frame: Size): number[] {
  'worklet';
  const cosine = scale * Math.cos(rotationRad);
  const sine = scale * Math.sin(rotationRad);
  return [cosine, -sine, x * frame.width, sine, cosine, y * frame.height, 0, 0, 1];
}

export function containsPoint(item: Size & { placement: Placement }, point: Point, frame: Size): boolean {
  'worklet';
  const { x, y, scale, rotationRad } = item.placement;
  const offsetX = (point.x - x) * frame.width;
  const offsetY = (point.y - y) * frame.height;
  const unrotatedX = offsetX * Math.cos(rotationRad) + offsetY * Math.sin(rotationRad);
  const unrotatedY = offsetY * Math.cos(rotationRad) - offsetX * Math.sin(rotationRad);
  return (
    Math.abs(unrotatedX) <= (item.width * scale) / 2 + TOUCH_MARGIN_PX &&
    Math.abs(unrotatedY) <= (item.height * scale) / 2 + TOUCH_MARGIN_PX
  );
}
