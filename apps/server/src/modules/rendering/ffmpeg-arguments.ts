import { UNTRUSTED_INPUT_OPTIONS } from '../../infra/ffmpeg/ffmpeg';
import { createFilterGraph } from './filter-graph';
import { FRAME_RATE, type PlannedSegment, type RenderPlan } from './render-plan';

/** `initial` is fast to encode and is published first. `optimized` is smaller and replaces it later. */
export type Rendition = 'initial' | 'optimized';

const MAX_COPIED_BITS_PER_SEC = 8_000_000;

/** ffmpeg reads only the PNG files that sharp has written, never an uploaded image. */
const IMAGE_INPUT_OPTIONS = ['-f', 'png_pipe'];

const SCALING_ALGORITHMS: Record<Rendition, string> = { initial: 'bilinear', optimized: 'lanczos' };
const ENCODER_OPTIONS: Record<Rendition, string> = {
  initial: '-preset superfast -bf 0 -weightp 0 -partitions none -crf 21 -maxrate 5M -bufsize 10M -g 60',
  // Phone footage reaches maxrate, where bits are better spent on fidelity than on the preset's synthetic detail.
  optimized: '-preset slow -aq-mode 2 -psy-rd 0.4:0 -crf 23 -maxrate 2450k -bufsize 4900k -g 150',
};
const VIDEO_OPTIONS = `-c:v libx264 -r ${FRAME_RATE} -colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv`;
const AUDIO_OPTIONS = '-c:a aac -aac_coder fast -b:a 128k';
// GPS tags survive both a stream copy and an encode unless metadata is dropped.
const CONTAINER_OPTIONS = '-map_metadata -1 -map_chapters -1 -movflags +faststart';

/** Whether `segment` is the whole edit, and every phone can play its streams as they are. */
function canCopyStreams(segment: PlannedSegment, plan: RenderPlan): boolean {
  const { video, audio } = segment;
  const isWholeClip =
    plan.segments.length === 1 && segment.speedFactor === 1 && plan.durationSec === segment.durationSec;
  const hasAdditions = Boolean(plan.filter ?? plan.effect ?? plan.overlayPath ?? plan.sound ?? plan.remix);
  if (!isWholeClip || hasAdditions || plan.volumes.original !== 1) return false;

  const isConformantFormat = video.codec === 'h264' && video.pixelFormat === 'yuv420p' && !video.isHdr;
  const isConformantSize = video.hasSquarePixels && video.width === plan.width && video.height === plan.height;
  const isConformantRate = video.frameRate <= FRAME_RATE + 1 && segment.bitsPerSec <= MAX_COPIED_BITS_PER_SEC;
  const isConformantAudio = audio?.codec === 'aac' && audio.channelCount <= 2;
  return isConformantFormat && isConformantSize && isConformantRate && isConformantAudio;
}

function createSegmentInputArguments({ localPath, sourceStartSec, isPhoto }: PlannedSegment): string[] {
  if (isPhoto) return [...IMAGE_INPUT_OPTIONS, '-i', localPath];
  // Without accurate seeking the frame before sourceStartSec is kept, which a variable frame rate needs.
  const seekOptions = sourceStartSec > 0 ? ['-noaccurate_seek', '-ss', sourceStartSec.toFixed(6)] : [];
  return [...UNTRUSTED_INPUT_OPTIONS, ...seekOptions, '-i', localPath];
}

function createInputArguments({ segments, overlayPath, sound, remix }: RenderPlan): string[] {
  return [
    ...segments.flatMap(createSegmentInputArguments),
    ...(overlayPath ? [...IMAGE_INPUT_OPTIONS, '-i', overlayPath] : []),
    ...(sound ? [...UNTRUSTED_INPUT_OPTIONS, '-stream_loop', '-1', '-i', sound.localPath] : []),
    ...(remix ? createSegmentInputArguments(remix.source) : []),
  ];
}

function createStreamArguments(plan: RenderPlan, rendition: Rendition): string[] {
  const [segment] = plan.segments;
  if (rendition === 'initial' && segment?.audio && canCopyStreams(segment, plan)) {
    return ['-map', `0:${segment.video.index}`, '-map', `0:${segment.audio.index}`, '-c', 'copy'];
  }
  const options = `-map [video] -map [audio] ${VIDEO_OPTIONS} ${ENCODER_OPTIONS[rendition]} ${AUDIO_OPTIONS}`;
  const graph = `sws_flags=${SCALING_ALGORITHMS[rendition]};${createFilterGraph(plan)}`;
  return ['-filter_complex', graph, ...options.split(' ')];
}

export function createRenderArguments(plan: RenderPlan, rendition: Rendition, outputPath: string): string[] {
  return [
    ...createInputArguments(plan),
    ...createStreamArguments(plan, rendition),
    ...CONTAINER_OPTIONS.split(' '),
    outputPath,
  ];
}

export function createCoverArguments(videoPath: string, timeSec: number, outputPath: string): string[] {
  const filters = [
    // Repeats the last frame, so that a time after its start still gives an image.
    'tpad=stop_mode=clone:stop=-1',
    `fps=${FRAME_RATE}:start_time=0`,
    // JPEG is full-range BT.601.
    'scale=out_color_matrix=bt601:out_range=pc',
    'format=yuvj420p',
  ];
  return [
    '-noaccurate_seek',
    '-ss',
    timeSec.toFixed(3),
    '-i',
    videoPath,
    '-vf',
    filters.join(','),
    '-frames:v',
    '1',
    '-q:v',
    '4',
    outputPath,
  ];
}
