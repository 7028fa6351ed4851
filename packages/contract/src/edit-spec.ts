import { z } from 'zod';
import { idSchema } from './route';

export const MAX_VIDEO_DURATION_SEC = 180;
export const MAX_SEGMENT_COUNT = 60;
export const SPEED_FACTORS = [0.3, 0.5, 1, 2, 3] as const;

export const editErrorStatuses = { trim_out_of_range: 422, render_failed: 422 } as const;

const trimSchema = z.object({ startSec: z.number().min(0), endSec: z.number().positive() });
export type Trim = z.infer<typeof trimSchema>;

export const editSpecSchema = z.object({
  segments: z
    .array(z.object({ uploadId: idSchema, speedFactor: z.literal(SPEED_FACTORS) }))
    .min(1)
    .max(MAX_SEGMENT_COUNT),
  /** Applies to the joined timeline, after the speed factors. */
  trim: trimSchema.optional(),
  /** A time in the rendered video. */
  coverTimeSec: z.number().min(0).optional(),
});
export type EditSpec = z.infer<typeof editSpecSchema>;

/** The duration of the joined segments after their speed factors, before the trim. */
export function getTimelineDurationSec(segments: readonly { durationSec: number; speedFactor: number }[]): number {
  return segments.reduce((totalSec, segment) => totalSec + segment.durationSec / segment.speedFactor, 0);
}
