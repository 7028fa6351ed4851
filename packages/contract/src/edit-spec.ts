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
export const MAX_STITCH_DURATION_SEC = 5;
/** Two portrait pictures side by side, each of an even width, within 720p. */
export const DUET_FRAME_SIZE: Size = { width: 808, height: 720 };
const MAX_LONG_EDGE_PX = 1280;
const MAX_SHORT_EDGE_PX = 720;

export const editErrorStatuses = {
  trim_out_of_range: 422,
  overlay_too_large: 422,
  edit_too_large: 422,
  render_failed: 422,
  remix_unavailable: 422,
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

/** Linear amplitude factors. `music` applies to the Sound, or to the source of a remix. */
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
  /** A time in the trimmed segments. */
  coverTimeSec: z.number().min(0).optional(),
});

export const REMIX_TYPES = ['duet', 'stitch'] as const;
export type RemixType = (typeof REMIX_TYPES)[number];

// Compared in milliseconds, because 8.3 - 3.3 exceeds 5 in floating point.
const stitchTrimSchema = trimSchema.refine(
  ({ startSec, endSec }) => Math.round(1000 * (endSec - startSec)) <= 1000 * MAX_STITCH_DURATION_SEC,
  `Use ${MAX_STITCH_DURATION_SEC} seconds or fewer`,
);

/** A duet plays its source on the left of the segments. A stitch plays `sourceTrim` of its source before them. */
const remixSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('duet'), sourceVideoId: idSchema }),
  z.object({ type: z.literal('stitch'), sourceVideoId: idSchema, sourceTrim: stitchTrimSchema }),
]);
export type Remix = z.infer<typeof remixSchema>;

/** Only a video can be a remix: a story neither credits a source nor is hidden with it. */
export const videoEditSpecSchema = editSpecSchema
  .extend({ remix: remixSchema.optional() })
  .refine(({ remix, soundId }) => !(remix && soundId), {
    path: ['soundId'],
    error: 'A duet or stitch can’t have a sound',
  });
export type EditSpec = z.infer<typeof videoEditSpecSchema>;

export interface Size {
  width: number;
  height: number;
}

/** The factor that makes `size` as large as 720p allows, in either orientation. */
export function getScaleTo720p({ width, height }: Size): number {
  return Math.min(MAX_LONG_EDGE_PX / Math.max(width, height), MAX_SHORT_EDGE_PX / Math.min(width, height));
}

/** The part of `frame` that the segments are fitted into, as is the source of a remix. */
export function getPictureSize(frame: Size, remixType: RemixType | undefined): Size {
  return { width: remixType === 'duet' ? frame.width / 2 : frame.width, height: frame.height };
}

/** The duration of the joined segments after their speed factors, before the trim. */
export function getTimelineDurationSec(segments: readonly { durationSec: number; speedFactor: number }[]): number {
  return segments.reduce((totalSec, segment) => totalSec + segment.durationSec / segment.speedFactor, 0);
}
