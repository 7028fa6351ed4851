import type { EditSpec } from '@short-video/contract/edit-spec';
import type { FontName } from './overlay/fonts';
import type { StickerName } from './overlay/stickers';

/** In fractions of the frame's width and height. */
export interface Point {
  x: number;
  y: number;
}

/** The point is the centre of the item. */
export interface Placement extends Point {
  scale: number;
  rotationRad: number;
}

export const CENTER_PLACEMENT: Placement = { x: 0.5, y: 0.5, scale: 1, rotationRad: 0 };

interface PlacedItem {
  id: string;
  placement: Placement;
}

export interface TextItem extends PlacedItem {
  type: 'text';
  text: string;
  font: FontName;
  color: string;
  /** From 0 to 1. */
  opacity: number;
}

interface StickerItem extends PlacedItem {
  type: 'sticker';
  sticker: StickerName;
}

export type OverlayItem = TextItem | StickerItem;

export interface Brush {
  color: string;
  /** In pixels of a 720p frame. */
  widthPx: number;
  isEraser: boolean;
}

export interface Stroke extends Brush {
  points: Point[];
}

export interface Overlay {
  /** From bottom to top, above the strokes. */
  items: OverlayItem[];
  strokes: Stroke[];
}

export interface DraftSound {
  id: string;
  title: string;
  audioUrl: string;
  durationSec: number;
  /** Whether the segments were recorded to the Sound, so that a trim must cut both alike. */
  isSynced: boolean;
}

/** Part of the stored Draft. */
export interface EditState extends Overlay, Pick<EditSpec, 'trim' | 'filter' | 'effect' | 'volumes' | 'coverTimeSec'> {
  sound?: DraftSound;
}

export function isOverlayEmpty({ items, strokes }: Overlay): boolean {
  return items.length === 0 && strokes.length === 0;
}

export function toDraftSound(
  { id, title, audioUrl, durationSec }: Omit<DraftSound, 'isSynced'>,
  { isSynced }: Pick<DraftSound, 'isSynced'>,
): DraftSound {
  return { id, title, audioUrl, durationSec, isSynced };
}
