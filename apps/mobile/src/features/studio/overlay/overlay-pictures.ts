/** The editor shows these pictures, and the exported overlay is drawn from the same ones. Units are frame pixels. */
import {
  BlendMode,
  createPicture,
  PaintStyle,
  Skia,
  type SkPaint,
  type SkPicture,
  StrokeCap,
  StrokeJoin,
  TextAlign,
} from '@shopify/react-native-skia';
import type { Size } from '@short-video/contract/edit-spec';
import type { Brush, OverlayItem, Point, Stroke, TextItem } from '../edit-state';
import type { OverlayAssets } from './overlay-assets';
import type { StickerName } from './stickers';

export const FONT_SIZE_PX = 56;
export const TEXT_MAX_WIDTH_PX = 600;
const STICKER_EDGE_PX = 220;

/** The picture is centred on the origin. */
export interface ItemPicture extends Size {
  picture: SkPicture;
}

function createTextPicture({ text, font, color, opacity }: TextItem, assets: OverlayAssets): ItemPicture {
  // On a phone, a paragraph takes the glyphs that the font lacks, such as emoji, from the system's fonts.
  const paragraph = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center }, assets.getFontProvider())
    .pushStyle({ fontFamilies: [font], fontSize: FONT_SIZE_PX, color: Skia.Color(color) })
    .addText(text.trim())
    .build();
  paragraph.layout(TEXT_MAX_WIDTH_PX);

  // The opacity is that of a layer, so that overlapping glyphs blend once.
  const layerPaint = Skia.Paint();
  layerPaint.setAlphaf(opacity);
  const picture = createPicture((canvas) => {
    canvas.saveLayer(layerPaint);
    paragraph.paint(canvas, -TEXT_MAX_WIDTH_PX / 2, -paragraph.getHeight() / 2);
    canvas.restore();
  });
  return { picture, width: paragraph.getLongestLine(), height: paragraph.getHeight() };
}

function createStickerPicture(sticker: StickerName, assets: OverlayAssets): ItemPicture {
  const image = assets.getStickerImage(sticker);
  if (!image) throw new Error(`unknown sticker=${sticker}`);
  const source = Skia.XYWHRect(0, 0, image.width(), image.height());
  const target = Skia.XYWHRect(-STICKER_EDGE_PX / 2, -STICKER_EDGE_PX / 2, STICKER_EDGE_PX, STICKER_EDGE_PX);
  // B = C = 1/3 is the Mitchell filter.
  const picture = createPicture((canvas) => canvas.drawImageRectCubic(image, source, target, 1 / 3, 1 / 3));
  return { picture, width: STICKER_EDGE_PX, height: STICKER_EDGE_PX };
}

export function createItemPicture(item: OverlayItem, assets: OverlayAssets): ItemPicture {
  return item.type === 'text' ? createTextPicture(item, assets) : createStickerPicture(item.sticker, assets);
}

/** An SVG path that curves through the midpoints of `points`. A single point gives a dot. */
export function formatStrokePath(points: Point[], frame: Size): string {
  'worklet';
  const formatPoint = ({ x, y }: Point): string => `${(x * frame.width).toFixed(1)} ${(y * frame.height).toFixed(1)}`;
  const curves = points.map((point, index) => {
    const next = points[index + 1] ?? point;
    return `Q${formatPoint(point)} ${formatPoint({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`;
  });
  return `M${formatPoint(points[0] ?? { x: 0, y: 0 })}${curves.join('')}`;
}

export function createBrushPaint({ color, widthPx, isEraser }: Brush): SkPaint {
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(widthPx);
  paint.setColor(Skia.Color(color));
  paint.setBlendMode(isEraser ? BlendMode.Clear : BlendMode.SrcOver);
  return paint;
}

export function createStrokesPicture(strokes: Stroke[], frame: Size): SkPicture {
  return createPicture((canvas) => {
    for (const stroke of strokes) {
      const path = Skia.Path.MakeFromSVGString(formatStrokePath(stroke.points, frame));
      if (path) canvas.drawPath(path, createBrushPaint(stroke));
    }
  });
}
