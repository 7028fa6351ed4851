import type { Audio } from '../../dependencies/audio';
import { resampleLevels } from './waveform-levels';

const SAMPLE_INTERVAL_MS = 100;

export interface CaptureProgress {
  durationSec: number;
  levels: number[];
}

export interface VoiceClip {
  uri: string;
  durationSec: number;
  waveform: number[];
}

/** Ends the recording. Resolves with null when the recorder produced no file. */
export type StopCapture = () => Promise<VoiceClip | null>;

/** Records, and samples the microphone's level. Returns null when the user refuses the permission. */
export async function startVoiceCapture(
  audio: Audio,
  onProgress: (progress: CaptureProgress) => void,
): Promise<StopCapture | null> {
  const recording = await audio.startRecording();
  if (!recording) return null;

  const levels: number[] = [];
  const timer = setInterval(() => {
    const { durationSec, level } = recording.getStatus();
    levels.push(level);
    onProgress({ durationSec, levels: [...levels] });
  }, SAMPLE_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    const { durationSec } = recording.getStatus();
    const uri = await recording.stop();
    return uri ? { uri, durationSec, waveform: resampleLevels(levels) } : null;
  };
}
