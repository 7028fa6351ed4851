import { createSegmentAudioFilters, createSoundFilters, MIX_FILTERS } from './audio-filters';
import { FRAME_RATE, type PlannedSegment, type RenderPlan } from './render-plan';
import { createEffectFilters, createOverlayFilters, createSegmentVideoFilters } from './video-filters';

function formatChain(inputLabels: string[], filters: string[], ...outputLabels: string[]): string {
  const formatLabels = (labels: string[]): string => labels.map((label) => `[${label}]`).join('');
  return formatLabels(inputLabels) + filters.join(',') + formatLabels(outputLabels);
}

/** Outputs `vINDEX` and `aINDEX`. */
function createSegmentChains(
  segment: PlannedSegment,
  index: number,
  { pictureSize, filter }: Pick<RenderPlan, 'pictureSize' | 'filter'>,
): string[] {
  const { video, audio } = segment;
  return [
    formatChain([`${index}:${video.index}`], createSegmentVideoFilters(segment, pictureSize, filter), `v${index}`),
    formatChain(audio ? [`${index}:${audio.index}`] : [], createSegmentAudioFilters(segment), `a${index}`),
  ];
}

/** Outputs `ownVideo` and `ownAudio`: the joined segments with their filter, effect and volume. */
function createJoinChains(plan: RenderPlan): string[] {
  const { segments, effect, pictureSize, volumes } = plan;
  const labels = segments.flatMap((_segment, index) => [`v${index}`, `a${index}`]);
  return [
    ...segments.flatMap((segment, index) => createSegmentChains(segment, index, plan)),
    formatChain(labels, [`concat=n=${segments.length}:v=1:a=1`], 'joinedVideo', 'joinedAudio'),
    formatChain(['joinedVideo'], effect ? createEffectFilters(effect, pictureSize) : ['null'], 'ownVideo'),
    formatChain(['joinedAudio'], [`volume=${volumes.original}`], 'ownAudio'),
  ];
}

/** Outputs `background` and `audio`. */
function createSoundChains({ sound, volumes }: RenderPlan, index: number): string[] {
  const videoChain = formatChain(['ownVideo'], ['null'], 'background');
  if (!sound) return [videoChain, formatChain(['ownAudio'], ['anull'], 'audio')];
  return [
    videoChain,
    formatChain([`${index}:a:0`], [...createSoundFilters(sound.startSec), `volume=${volumes.music}`], 'music'),
    formatChain(['ownAudio', 'music'], MIX_FILTERS, 'audio'),
  ];
}

/** Outputs `background` and `audio`. */
function createRemixChains(
  { type, source }: NonNullable<RenderPlan['remix']>,
  index: number,
  { pictureSize, volumes }: RenderPlan,
): string[] {
  const sourceChains = [
    ...createSegmentChains(source, index, { pictureSize }),
    formatChain([`a${index}`], [`volume=${volumes.music}`], 'sourceAudio'),
  ];
  if (type === 'stitch') {
    const labels = [`v${index}`, 'sourceAudio', 'ownVideo', 'ownAudio'];
    return [...sourceChains, formatChain(labels, ['concat=n=2:v=1:a=1'], 'background', 'audio')];
  }
  return [
    ...sourceChains,
    // hstack pairs frames by their timestamps, which concat has rounded to microseconds.
    formatChain(['ownVideo'], [`settb=1/${FRAME_RATE}`], 'rightVideo'),
    formatChain([`v${index}`, 'rightVideo'], ['hstack'], 'background'),
    formatChain(['ownAudio', 'sourceAudio'], MIX_FILTERS, 'audio'),
  ];
}

/** Outputs `video`. */
function createOverlayChains(plan: RenderPlan, index: number): string[] {
  if (!plan.overlayPath) return [formatChain(['background'], ['null'], 'video')];
  return [
    formatChain([`${index}:v`], createOverlayFilters(plan), 'overlay'),
    formatChain(['background', 'overlay'], ['overlay'], 'video'),
  ];
}

/**
 * The inputs are the segments, then the overlay if present, then the Sound or the source of a remix if present.
 * The outputs are `video` and `audio`.
 */
export function createFilterGraph(plan: RenderPlan): string {
  const overlayInputIndex = plan.segments.length;
  const lastInputIndex = overlayInputIndex + (plan.overlayPath ? 1 : 0);
  return [
    ...createJoinChains(plan),
    ...(plan.remix ? createRemixChains(plan.remix, lastInputIndex, plan) : createSoundChains(plan, lastInputIndex)),
    ...createOverlayChains(plan, overlayInputIndex),
  ].join(';');
}
