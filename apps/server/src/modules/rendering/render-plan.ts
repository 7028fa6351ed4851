import {
  type EditSpec,
  getTimelineDurationSec,
  MAX_VIDEO_DURATION_SEC,
  type Trim,
} from '@short-video/contract/edit-spec';
import { ApiError } from '@short-video/contract/errors';
import type { VideoFile } from '../uploads/uploaded-media.service';

export const FRAME_RATE = 30;
const MAX_LONG_EDGE_PX = 1280;
const MAX_SHORT_EDGE_PX = 720;
/** A phone and ffprobe measure the same clip slightly differently. */
const DURATION_TOLERANCE_SEC = 0.5;

export interface SourceSegment extends VideoFile {
  speedFactor: number;
}

export interface PlannedSegment extends SourceSegment {
  /** The time in the source file at which the segment starts. */
  sourceStartSec: number;
  frameCount: number;
}

export interface RenderPlan {
  /** Without the segments that the trim excludes. */
  segments: PlannedSegment[];
  width: number;
  height: number;
  durationSec: number;
  coverTimeSec: number;
}

/** The largest even size of at most 720p with the aspect ratio of the source. It never upscales. */
function getOutputSize({ width, height }: { width: number; height: number }): { width: number; height: number } {
  const scale = Math.min(1, MAX_LONG_EDGE_PX / Math.max(width, height), MAX_SHORT_EDGE_PX / Math.min(width, height));
  const scaleEdge = (lengthPx: number): number => Math.max(2, 2 * Math.floor(Math.round(lengthPx * scale) / 2));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

function resolveTrim(trim: Trim | undefined, timelineSec: number): Trim {
  if (!trim) return { startSec: 0, endSec: Math.max(timelineSec, 1 / FRAME_RATE) };
  if (trim.endSec > timelineSec + DURATION_TOLERANCE_SEC) {
    throw new ApiError('trim_out_of_range', `trim.endSec=${trim.endSec} exceeds durationSec=${timelineSec}`);
  }
  return { startSec: trim.startSec, endSec: Math.min(trim.endSec, timelineSec) };
}

function trimSegments(sources: SourceSegment[], trim: Trim): PlannedSegment[] {
  // Boundaries are rounded on the whole timeline, so that rounding errors do not add up over segments.
  const toFrameIndex = (timeSec: number): number => Math.round((timeSec - trim.startSec) * FRAME_RATE);
  return sources.flatMap((source, index) => {
    const offsetSec = getTimelineDurationSec(sources.slice(0, index));
    const startSec = Math.max(trim.startSec, offsetSec);
    const endSec = Math.min(trim.endSec, offsetSec + getTimelineDurationSec([source]));
    const frameCount = toFrameIndex(endSec) - toFrameIndex(startSec);
    return frameCount > 0 ? { ...source, sourceStartSec: (startSec - offsetSec) * source.speedFactor, frameCount } : [];
  });
}

/** Throws an ApiError when `editSpec` does not fit its sources. */
export function createRenderPlan(sources: SourceSegment[], editSpec: EditSpec): RenderPlan {
  const trim = resolveTrim(editSpec.trim, getTimelineDurationSec(sources));
  const segments = trimSegments(sources, trim);
  const [firstSegment] = segments;
  if (!firstSegment) {
    throw new ApiError(
      'trim_out_of_range',
      `trim.startSec=${trim.startSec} leaves no frame before endSec=${trim.endSec}`,
    );
  }

  const durationSec = trim.endSec - trim.startSec;
  if (durationSec > MAX_VIDEO_DURATION_SEC + DURATION_TOLERANCE_SEC) {
    throw new ApiError('duration_too_long', `durationSec=${durationSec} exceeds ${MAX_VIDEO_DURATION_SEC}`);
  }
  const coverTimeSec = Math.min(editSpec.coverTimeSec ?? 0, durationSec);
  return { segments, ...getOutputSize(firstSegment.video), durationSec, coverTimeSec };
}
