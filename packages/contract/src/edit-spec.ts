import { z } from 'zod';
import { FILTER_NAMES } from './color-filters';
import { EFFECT_NAMES } from './effects';
import { idSchema } from './route';

export const MAX_VIDEO_DURATION_SEC = 180;
export const MAX_SEGMENT_COUNT = 60;
export const SPEED_FACTORS = [0.3, 0.5, 1, 2, 3] as const;
export type SpeedFactor = (typeof SPEED_FACTORS)[number];
export const MAX_OVERLAY_EDGE_PX = 2560;
/** The sum over all segments of one frame's pixels. A render holds a decoder for each segment in memory. */
export const MAX_EDIT_PIXEL_COUNT = 100_000_000;
const MAX_LONG_EDGE_PX = 1280;
const MAX_SHORT_EDGE_PX = 720;

export const editErrorStatuses = {
  trim_out_of_range: 422,
  overlay_too_large: 422,
  edit_too_large: 422,
  render_failed: 422,
} as const;

const segmentSchema = z.object({
  uploadId: idSchema,
  speedFactor: z.literal(SPEED_FACTORS),
  /** Present when the upload is an image, which then counts as a silent clip of this duration. */
  photoDurationSec: z.number().min(0.1).max(MAX_VIDEO_DURATION_SEC).optional(),
});
export type Segment = z.infer<typeof segmentSchema>;

const trimSchema = z.object({ startSec: z.number().min(0), endSec: z.number().positive() });
export type Trim = z.infer<typeof trimSchema>;

/** Linear amplitude factors. */
const volumesSchema = z.object({ original: z.number().min(0).max(1), music: z.number().min(0).max(1) });
export type Volumes = z.infer<typeof volumesSchema>;
export const DEFAULT_VOLUMES: Volumes = { original: 1, music: 1 };

/** Stored with each video and sent by installed apps, so a new field must be optional. */
export const editSpecSchema = z.object({
  /** The first segment sets the aspect ratio. The others are fitted into it, on black. */
  segments: z.array(segmentSchema).min(1).max(MAX_SEGMENT_COUNT),
  /** Applies to the joined timeline, after the speed factors. */
  trim: trimSchema.optional(),
  filter: z.enum(FILTER_NAMES).optional(),
  effect: z.enum(EFFECT_NAMES).optional(),
  /** An image with transparency, which is stretched over the frame after the filter and the effect. */
  overlayUploadId: idSchema.optional(),
  /** The Sound repeats until the video ends. */
  soundId: idSchema.optional(),
  /** The time in the Sound at which the rendered video starts. */
  soundStartSec: z.number().min(0).optional(),
  volumes: volumesSchema.optional(),
  /** A time in the rendered video. */
  coverTimeSec: z.number().min(0).optional(),
});
export type EditSpec = z.infer<typeof editSpecSchema>;

export interface Size {
  width: number;
  height: number;
}

/** The factor that makes `size` as large as 720p allows, in either orientation. */
export function getScaleTo720p({ width, height }: Size): number {
  return Math.min(MAX_LONG_EDGE_PX / Math.max(width, height), MAX_SHORT_EDGE_PX / Math.min(width, height));
}

/** The duration of the joined segments after their speed factors, before the trim. */
export function getTimelineDurationSec(segments: readonly { durationSec: number; speedFactor: number }[]): number {
  return segments.reduce((totalSec, segment) => totalSec + segment.durationSec / segment.speedFactor, 0);
}
