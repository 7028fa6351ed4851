import { getTimelineDurationSec } from '@short-video/contract/edit-spec';
import { useSnapshot } from 'valtio';
import type { Draft } from '../../post/draft';
import { useSoundPlayback } from '../use-sound-playback';
import type { Recorder } from './recorder';

/** Plays the Sound at the inverse of the speed factor, so that a performance matches it in the rendered video. */
export function RecordingSound({ recorder, draft }: { recorder: Recorder; draft: Draft }): null {
  const { phase, speedFactor } = useSnapshot(recorder.state);
  useSoundPlayback({
    sound: draft.editState.sound,
    isPlaying: phase === 'recording',
    startSec: getTimelineDurationSec(draft.segments),
    restartKey: phase,
    volume: 1,
    playbackRate: 1 / speedFactor,
  });
  return null;
}
