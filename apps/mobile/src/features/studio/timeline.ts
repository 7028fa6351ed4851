import { getTimelineDurationSec, MAX_VIDEO_DURATION_SEC, type Trim } from '@short-video/contract/edit-spec';
import { MAX_STORY_DURATION_SEC } from '@short-video/contract/stories';
import type { Draft, DraftMode, DraftSegment } from '../post/draft';

export const MAX_DURATIONS_SEC: Record<DraftMode, number> = {
  post: MAX_VIDEO_DURATION_SEC,
  story: MAX_STORY_DURATION_SEC,
};
const MIN_TRIM_DURATION_SEC = 0.5;

/** The part of a segment that a trim keeps. */
export interface Clip {
  segment: DraftSegment;
  sourceStartSec: number;
  sourceEndSec: number;
  /** The start of the clip in the trimmed timeline. */
  outputStartSec: number;
}

/** The longest duration of the trimmed segments. A duet ends with its source, and a stitch starts with it. */
export function getMaxDurationSec({ mode, remix }: Draft): number {
  if (!remix) return MAX_DURATIONS_SEC[mode];
  const sourceDurationSec = remix.sourceTrim.endSec - remix.sourceTrim.startSec;
  return remix.type === 'duet' ? sourceDurationSec : MAX_DURATIONS_SEC[mode] - sourceDurationSec;
}

/** Without a trim of the user's, it is as much of the timeline as may be posted. */
export function getTrim(draft: Draft): Trim {
  const endSec = Math.min(getTimelineDurationSec(draft.segments), getMaxDurationSec(draft));
  return draft.editState.trim ?? { startSec: 0, endSec };
}

export function getSoundStartSec(draft: Draft): number {
  return draft.editState.sound?.isSynced ? getTrim(draft).startSec : 0;
}

export function listClips(segments: DraftSegment[], trim: Trim): Clip[] {
  return segments.flatMap((segment, index) => {
    const offsetSec = getTimelineDurationSec(segments.slice(0, index));
    const startSec = Math.max(trim.startSec, offsetSec);
    const endSec = Math.min(trim.endSec, offsetSec + getTimelineDurationSec([segment]));
    if (endSec <= startSec) return [];
    return {
      segment,
      sourceStartSec: (startSec - offsetSec) * segment.speedFactor,
      sourceEndSec: (endSec - offsetSec) * segment.speedFactor,
      outputStartSec: startSec - trim.startSec,
    };
  });
}

/** The clip that starts at `timeSec` of the joined timeline, or at its last frame for a later time. */
export function findClipAt(segments: DraftSegment[], timeSec: number): Clip | undefined {
  const lastFrameSec = getTimelineDurationSec(segments) - 1 / 30;
  return listClips(segments, { startSec: Math.min(timeSec, lastFrameSec), endSec: Infinity })[0];
}

export interface TrimLimits {
  timelineSec: number;
  maxDurationSec: number;
}

/** Moves one edge of `trim` towards `timeSec`. The other edge follows when the duration would exceed its limit. */
export function moveTrimEdge(trim: Trim, edge: keyof Trim, timeSec: number, limits: TrimLimits): Trim {
  'worklet';
  if (edge === 'startSec') {
    const startSec = Math.max(0, Math.min(timeSec, trim.endSec - MIN_TRIM_DURATION_SEC));
    return { startSec, endSec: Math.min(trim.endSec, startSec + limits.maxDurationSec) };
  }
  const endSec = Math.min(limits.timelineSec, Math.max(timeSec, trim.startSec + MIN_TRIM_DURATION_SEC));
  return { startSec: Math.max(trim.startSec, endSec - limits.maxDurationSec), endSec };
}
