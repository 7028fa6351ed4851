import {
  DEFAULT_VOLUMES,
  DUET_FRAME_SIZE,
  type EditSpec,
  getPictureSize,
  getScaleTo720p,
  getTimelineDurationSec,
  MAX_EDIT_PIXEL_COUNT,
  MAX_VIDEO_DURATION_SEC,
  type Remix,
  type RemixType,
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
  remix?: Remix & { source: SourceSegment };
}

export interface RenderPlan extends Omit<RenderSources, 'remix'>, Size, Pick<EditSpec, 'filter' | 'effect'> {
  /** Without the segments that the trim excludes. */
  segments: PlannedSegment[];
  remix?: { type: RemixType; source: PlannedSegment };
  pictureSize: Size;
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

function createEmptyTrimError({ startSec, endSec }: Trim): ApiError {
  return new ApiError('trim_out_of_range', `trim.startSec=${startSec} leaves no frame before endSec=${endSec}`);
}

/** The source of a duet shares the timeline of the segments, so their `trim` cuts it too. */
function planRemix({ remix }: RenderSources, trim: Trim): RenderPlan['remix'] {
  if (!remix) return undefined;
  const sourceTrim = remix.type === 'duet' ? trim : resolveTrim(remix.sourceTrim, remix.source.durationSec);
  const [source] = trimSegments([remix.source], sourceTrim);
  if (!source) throw createEmptyTrimError(sourceTrim);
  return { type: remix.type, source };
}

export function exceedsDurationLimit(durationSec: number, maxDurationSec: number): boolean {
  return durationSec > maxDurationSec + DURATION_TOLERANCE_SEC;
}

function assertWithinLimits(segments: PlannedSegment[], durationSec: number): void {
  if (exceedsDurationLimit(durationSec, MAX_VIDEO_DURATION_SEC)) {
    throw new ApiError('duration_too_long', `durationSec=${durationSec} exceeds ${MAX_VIDEO_DURATION_SEC}`);
  }
  const pixelCount = segments.reduce((sum, { video }) => sum + video.width * video.height, 0);
  if (pixelCount > MAX_EDIT_PIXEL_COUNT) {
    throw new ApiError(
      'edit_too_large',
      `segments have pixelCount=${pixelCount} in total, above ${MAX_EDIT_PIXEL_COUNT}`,
    );
  }
}

/** Throws an ApiError when `editSpec` does not fit its sources. */
export function createRenderPlan(sources: RenderSources, editSpec: EditSpec): RenderPlan {
  const trim = resolveTrim(editSpec.trim, getTimelineDurationSec(sources.segments));
  if (sources.remix?.type === 'duet') trim.endSec = Math.min(trim.endSec, sources.remix.source.durationSec);
  const segments = trimSegments(sources.segments, trim);
  // Taken before the trim, so that a trim does not change the frame under the overlay.
  const [firstSource] = sources.segments;
  if (!firstSource || segments.length === 0) throw createEmptyTrimError(trim);

  const remix = planRemix(sources, trim);
  const segmentsStartSec = remix?.type === 'stitch' ? remix.source.frameCount / FRAME_RATE : 0;
  const durationSec = segmentsStartSec + (trim.endSec - trim.startSec);
  assertWithinLimits(segments, durationSec);

  const coverTimeSec = Math.min(segmentsStartSec + (editSpec.coverTimeSec ?? 0), durationSec);
  const { filter, effect, volumes = DEFAULT_VOLUMES } = editSpec;
  const size = remix?.type === 'duet' ? DUET_FRAME_SIZE : getOutputSize(firstSource.video);
  const pictureSize = getPictureSize(size, remix?.type);
  return { ...sources, ...size, pictureSize, segments, remix, filter, effect, volumes, durationSec, coverTimeSec };
}
