import { FRAME_RATE, type PlannedSegment, type RenderPlan } from './render-plan';

const SAMPLE_RATE = 48_000;
const MIN_ATEMPO_FACTOR = 0.5;

const AUDIO_FORMAT_FILTERS = [
  `aresample=${SAMPLE_RATE}:async=1:min_hard_comp=0.02:first_pts=0`,
  'aformat=sample_fmts=fltp:channel_layouts=stereo',
];

// 203 nits is the reference white of HDR video, and 1,000 nits its nominal peak: 1000 / 203 = 4.93.
const TONE_MAPPING_FILTERS = [
  'format=yuv420p10le',
  'zscale=t=linear:npl=203',
  'format=gbrpf32le',
  'zscale=p=bt709',
  'tonemap=mobius:desat=0:peak=4.93',
  'zscale=t=bt709:m=bt709:r=tv',
];

function createScaleFilters({ video }: PlannedSegment, plan: RenderPlan): string[] {
  const ratio = Math.min(plan.width / video.width, plan.height / video.height);
  const scaleEdge = (lengthPx: number): number => Math.max(2, 2 * Math.round((lengthPx * ratio) / 2));
  const scale = `scale=${scaleEdge(video.width)}:${scaleEdge(video.height)}:flags=lanczos`;
  // Tone mapping after scaling processes fewer pixels.
  if (video.isHdr) return [scale, ...TONE_MAPPING_FILTERS];

  // Players assume BT.709 for untagged HD video, while the scale filter assumes BT.601.
  const isUntaggedHd = !video.colorSpace && Math.min(video.width, video.height) >= 720;
  return [`${scale}:in_color_matrix=${isUntaggedHd ? 'bt709' : 'auto'}:out_color_matrix=bt709:out_range=tv`];
}

function createVideoChain(segment: PlannedSegment, inputIndex: number, plan: RenderPlan): string {
  const filters = [
    `setpts=PTS/${segment.speedFactor}`,
    `fps=${FRAME_RATE}:start_time=0:eof_action=pass`,
    'tpad=stop_mode=clone:stop=-1',
    `trim=end_frame=${segment.frameCount}`,
    ...createScaleFilters(segment, plan),
    'format=yuv420p',
    'setsar=1',
    `pad=${plan.width}:${plan.height}:-1:-1`,
  ];
  return `[${inputIndex}:${segment.video.index}]${filters.join(',')}[v${inputIndex}]`;
}

function createTempoFilters(speedFactor: number): string[] {
  if (speedFactor === 1) return [];
  // atempo accepts factors of 0.5 and above, so speedFactor=0.3 is applied as 0.5 * 0.6.
  const factors =
    speedFactor < MIN_ATEMPO_FACTOR ? [MIN_ATEMPO_FACTOR, speedFactor / MIN_ATEMPO_FACTOR] : [speedFactor];
  return factors.map((factor) => `atempo=${factor}`);
}

function createAudioChain({ audio, speedFactor, frameCount }: PlannedSegment, inputIndex: number): string {
  const source = audio
    ? `[${inputIndex}:${audio.index}]${[...AUDIO_FORMAT_FILTERS, 'apad', ...createTempoFilters(speedFactor)].join(',')}`
    : `anullsrc=r=${SAMPLE_RATE}:cl=stereo`;
  return `${source},atrim=end_sample=${(frameCount * SAMPLE_RATE) / FRAME_RATE},asetpts=N/SR/TB[a${inputIndex}]`;
}

/** Input N is segment N. The outputs are labelled `video` and `audio`. */
export function createFilterGraph(plan: RenderPlan): string {
  const chains = plan.segments.flatMap((segment, index) => [
    createVideoChain(segment, index, plan),
    createAudioChain(segment, index),
  ]);
  const concatInputs = plan.segments.map((_segment, index) => `[v${index}][a${index}]`).join('');
  return [...chains, `${concatInputs}concat=n=${plan.segments.length}:v=1:a=1[video][audio]`].join(';');
}
