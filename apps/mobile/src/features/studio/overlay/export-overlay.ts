import { Skia } from '@shopify/react-native-skia';
import type { Size } from '@short-video/contract/edit-spec';
import type { Overlay } from '../edit-state';
import type { OverlayAssets } from './overlay-assets';
import { createItemPicture, createStrokesPicture } from './overlay-pictures';
import { getPlacementMatrix } from './placement';

/** Returns a PNG of the size `frame`, transparent where nothing is drawn. */
export function exportOverlay({ strokes, items }: Overlay, frame: Size, assets: OverlayAssets): Uint8Array {
  const surface = Skia.Surface.Make(frame.width, frame.height);
  if (!surface) throw new Error(`cannot create a surface with width=${frame.width} and height=${frame.height}`);

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.drawPicture(createStrokesPicture(strokes, frame));
  for (const item of items) {
    canvas.save();
    canvas.concat(Skia.Matrix(getPlacementMatrix(item.placement, frame)));
    canvas.drawPicture(createItemPicture(item, assets).picture);
    canvas.restore();
  }
  const bytes = surface.makeImageSnapshot().encodeToBytes();
  surface.dispose();
  return bytes;
}
