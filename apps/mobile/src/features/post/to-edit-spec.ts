import { type EditSpec, getTimelineDurationSec } from '@short-video/contract/edit-spec';
import { getSoundStartSec, getTrim } from '../studio/timeline';
import type { Draft } from './draft';

export function toEditSpec(draft: Draft): EditSpec {
  const { filter, effect, sound, volumes, coverTimeSec } = draft.editState;
  const trim = getTrim(draft);
  // The server measures a slightly different duration, so even a trim of the whole timeline would prevent a stream copy.
  const isTrimmed = trim.startSec > 0 || trim.endSec < getTimelineDurationSec(draft.segments);
  return {
    segments: draft.segments.map(({ type, uploadId, speedFactor, durationSec }) => ({
      uploadId,
      speedFactor,
      photoDurationSec: type === 'image' ? durationSec : undefined,
    })),
    trim: isTrimmed ? trim : undefined,
    filter,
    effect,
    overlayUploadId: draft.overlayFile?.uploadId,
    soundId: sound?.id,
    soundStartSec: sound && getSoundStartSec(draft),
    volumes,
    coverTimeSec,
  };
}
