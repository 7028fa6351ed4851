import {
  DEFAULT_VOLUMES,
  type EditSpec,
  getScaleTo720p,
  getTimelineDurationSec,
  MAX_EDIT_PIXEL_COUNT,
  MAX_VIDEO_DURATION_SEC,
  type Size,
  type Trim,
  type Volumes,
} from '@short-video/contract/edit-spec';
import { ApiError } from '@short-video/contract/errors';
import type { VideoFile } from '../uploads/uploaded-media.service';

export const FRAME_RATE = 30;
/** A phone and ffprobe measure the same clip slightly differently. */
const DURATION_TOLERANCE_SEC = 0.5;

export interface SourceSegment extends VideoFile {
  speedFactor: number;
  isPhoto: boolean;
}

export interface PlannedSegment extends SourceSegment {
  /** The time in the source file at which the segment starts. */
  sourceStartSec: number;
  frameCount: number;
}

/** The local files that an EditSpec refers to. */
export interface RenderSources {
  segments: SourceSegment[];
  overlayPath?: string;
  sound?: { localPath: string; startSec: number };
}

export interface RenderPlan extends RenderSources, Size, Pick<EditSpec, 'filter' | 'effect'> {
  /** Without the segments that the trim excludes. */
  segments: PlannedSegment[];
  volumes: Volumes;
  durationSec: number;
  coverTimeSec: number;
}

/** The largest even size of at most 720p with the aspect ratio of the source. It never upscales. */
export function getOutputSize({ width, height }: Size): Size {
  const scale = Math.min(1, getScaleTo720p({ width, height }));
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
export function createRenderPlan(sources: RenderSources, editSpec: EditSpec): RenderPlan {
  const trim = resolveTrim(editSpec.trim, getTimelineDurationSec(sources.segments));
  const segments = trimSegments(sources.segments, trim);
  // Taken before the trim, so that a trim does not change the frame under the overlay.
  const [firstSource] = sources.segments;
  if (!firstSource || segments.length === 0) {
    throw new ApiError(
      'trim_out_of_range',
      `trim.startSec=${trim.startSec} leaves no frame before endSec=${trim.endSec}`,
    );
  }

  const durationSec = trim.endSec - trim.startSec;
  if (durationSec > MAX_VIDEO_DURATION_SEC + DURATION_TOLERANCE_SEC) {
    throw new ApiError('duration_too_long', `durationSec=${durationSec} exceeds ${MAX_VIDEO_DURATION_SEC}`);
  }
  const pixelCount = segments.reduce((sum, { video }) => sum + video.width * video.height, 0);
  if (pixelCount > MAX_EDIT_PIXEL_COUNT) {
    throw new ApiError(
      'edit_too_large',
      `segments have pixelCount=${pixelCount} in total, above ${MAX_EDIT_PIXEL_COUNT}`,
    );
  }

  const coverTimeSec = Math.min(editSpec.coverTimeSec ?? 0, durationSec);
  const { filter, effect, volumes = DEFAULT_VOLUMES } = editSpec;
  const size = getOutputSize(firstSource.video);
  return { ...sources, ...size, segments, filter, effect, volumes, durationSec, coverTimeSec };
}
