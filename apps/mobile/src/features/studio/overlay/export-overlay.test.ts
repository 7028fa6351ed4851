import '../../../../test/studio-assets';
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { CENTER_PLACEMENT } from '../edit-state';
import { exportOverlay } from './export-overlay';
import { FONTS } from './fonts';
import { overlayAssetsQuery } from './overlay-assets';

const FRAME = { width: 400, height: 400 };
const TEXT = { type: 'text', font: 'Classic', color: '#FFFFFF', opacity: 1, placement: CENTER_PLACEMENT };
const RED_LINE = {
  color: '#FF0000',
  widthPx: 20,
  isEraser: false,
  points: [
    { x: 0, y: 0.5 },
    { x: 1, y: 0.5 },
  ],
};

let assets;
beforeAll(async () => {
  assets = await overlayAssetsQuery.queryFn();
});

function drawOverlay({ items = [], strokes = [] }) {
  const bytes = exportOverlay({ items, strokes }, FRAME, assets);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  const format = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return { base64: Buffer.from(bytes).toString('base64'), getPixel: (x, y) => [...image.readPixels(x, y, format)] };
}

it('draws a stroke in its colour and width, on transparency', () => {
  const { getPixel } = drawOverlay({ strokes: [RED_LINE] });

  expect(getPixel(200, 208)).toEqual([255, 0, 0, 255]);
  expect(getPixel(200, 212)[3]).toBe(0);
});

it('erases only the part of a stroke under the eraser', () => {
  const { getPixel } = drawOverlay({
    strokes: [RED_LINE, { ...RED_LINE, isEraser: true, points: [{ x: 0.5, y: 0.5 }] }],
  });

  expect([getPixel(200, 200)[3], getPixel(100, 200)[3]]).toEqual([0, 255]);
});

it('draws a sticker at its position and scale', () => {
  const placement = { x: 0.25, y: 0.75, scale: 0.5, rotationRad: 0 };

  const { getPixel } = drawOverlay({ items: [{ type: 'sticker', sticker: 'joy', placement }] });

  expect([getPixel(100, 300)[3], getPixel(170, 300)[3]]).toEqual([255, 0]);
});

it('rotates a text around its centre', () => {
  const placement = { ...CENTER_PLACEMENT, scale: 6, rotationRad: Math.PI / 2 };

  const { getPixel } = drawOverlay({ items: [{ ...TEXT, text: 'I', placement }] });

  expect([getPixel(280, 200)[3], getPixel(200, 280)[3]]).toEqual([255, 0]);
});

it('draws distinct Cyrillic glyphs in each font', () => {
  const images = Object.keys(FONTS).flatMap((font) =>
    ['Ж', 'Я'].map((text) => drawOverlay({ items: [{ ...TEXT, font, text }] }).base64),
  );

  expect(new Set(images).size).toBe(images.length);
});
