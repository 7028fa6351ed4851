import { DUET_FRAME_SIZE, getScaleTo720p, type Size } from '@short-video/contract/edit-spec';
import type { Draft } from '../post/draft';

export const PORTRAIT_FRAME_SIZE: Size = { width: 720, height: 1280 };

function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** The largest size inside `bounds` that has the aspect ratio of `size`. */
export function fitSize(size: Size, bounds: Size): Size {
  return scaleSize(size, Math.min(bounds.width / size.width, bounds.height / size.height));
}

/** The 720p frame in which the overlay is laid out and exported. */
export function getFrameSize({ segments, remix }: Draft): Size {
  if (remix?.type === 'duet') return DUET_FRAME_SIZE;
  const size = segments[0] ?? PORTRAIT_FRAME_SIZE;
  return scaleSize(size, getScaleTo720p(size));
}
