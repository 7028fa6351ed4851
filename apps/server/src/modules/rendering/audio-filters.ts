import { FRAME_RATE, type PlannedSegment } from './render-plan';

const SAMPLE_RATE = 48_000;
const MIN_ATEMPO_FACTOR = 0.5;
/** The output of atempo leads by about this much for each unit of `1 / speedFactor - 1`. */
const ATEMPO_LEAD_MS = 32;

const AUDIO_FORMAT_FILTERS = [
  `aresample=${SAMPLE_RATE}:async=1:min_hard_comp=0.02:first_pts=0`,
  'aformat=sample_fmts=fltp:channel_layouts=stereo',
];

/** The limiter keeps the sum of two loud inputs from clipping. */
export const MIX_FILTERS = ['amix=inputs=2:duration=first:normalize=0', 'alimiter=limit=0.84:level=0:latency=1'];

function createTempoFilters(speedFactor: number): string[] {
  if (speedFactor === 1) return [];
  if (speedFactor > 1) return [`atempo=${speedFactor}`];
  // atempo accepts factors of 0.5 and above, so speedFactor=0.3 is applied as 0.5 * 0.6.
  const factors =
    speedFactor < MIN_ATEMPO_FACTOR ? [MIN_ATEMPO_FACTOR, speedFactor / MIN_ATEMPO_FACTOR] : [speedFactor];
  const delayMs = Math.round(ATEMPO_LEAD_MS * (1 / speedFactor - 1));
  return [...factors.map((factor) => `atempo=${factor}`), `adelay=${delayMs}:all=1`];
}

/** Without an audio stream, the chain takes no input and generates silence. */
export function createSegmentAudioFilters({ audio, speedFactor, frameCount }: PlannedSegment): string[] {
  const sourceFilters = audio
    ? [...AUDIO_FORMAT_FILTERS, 'apad', ...createTempoFilters(speedFactor)]
    : [`anullsrc=r=${SAMPLE_RATE}:cl=stereo`];
  return [...sourceFilters, `atrim=end_sample=${(frameCount * SAMPLE_RATE) / FRAME_RATE}`, 'asetpts=N/SR/TB'];
}

export function createSoundFilters(startSec: number): string[] {
  return [...AUDIO_FORMAT_FILTERS, `atrim=start=${startSec.toFixed(6)}`, 'asetpts=N/SR/TB'];
}
