import { type EditSpec, getTimelineDurationSec, type Remix } from '@short-video/contract/edit-spec';
import { getSoundStartSec, getTrim } from '../studio/timeline';
import type { Draft, DraftRemix } from './draft';

function toRemix({ type, sourceVideoId, sourceTrim }: DraftRemix): Remix {
  return type === 'duet' ? { type, sourceVideoId } : { type, sourceVideoId, sourceTrim };
}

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
    remix: draft.remix && toRemix(draft.remix),
  };
}
