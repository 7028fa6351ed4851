import { createSegmentAudioFilters, createSoundFilters, MIX_FILTERS } from './audio-filters';
import type { RenderPlan } from './render-plan';
import { createEffectFilters, createOverlayFilters, createSegmentVideoFilters } from './video-filters';

function formatChain(inputLabels: string[], filters: string[], ...outputLabels: string[]): string {
  const formatLabels = (labels: string[]): string => labels.map((label) => `[${label}]`).join('');
  return formatLabels(inputLabels) + filters.join(',') + formatLabels(outputLabels);
}

function createJoinChains(plan: RenderPlan): string[] {
  const segmentChains = plan.segments.flatMap((segment, index) => [
    formatChain([`${index}:${segment.video.index}`], createSegmentVideoFilters(segment, plan), `v${index}`),
    formatChain(
      segment.audio ? [`${index}:${segment.audio.index}`] : [],
      createSegmentAudioFilters(segment),
      `a${index}`,
    ),
  ]);
  const labels = plan.segments.flatMap((_segment, index) => [`v${index}`, `a${index}`]);
  const concat = `concat=n=${plan.segments.length}:v=1:a=1`;
  return [...segmentChains, formatChain(labels, [concat], 'joinedVideo', 'joinedAudio')];
}

function createVideoChains(plan: RenderPlan, overlayInputIndex: number): string[] {
  const effectFilters = plan.effect ? createEffectFilters(plan.effect, plan) : ['null'];
  if (!plan.overlayPath) return [formatChain(['joinedVideo'], effectFilters, 'video')];
  return [
    formatChain(['joinedVideo'], effectFilters, 'background'),
    formatChain([`${overlayInputIndex}:v`], createOverlayFilters(plan), 'overlay'),
    formatChain(['background', 'overlay'], ['overlay'], 'video'),
  ];
}

function createAudioChains({ sound, volumes }: RenderPlan, soundInputIndex: number): string[] {
  const originalFilters = [`volume=${volumes.original}`];
  if (!sound) return [formatChain(['joinedAudio'], originalFilters, 'audio')];
  return [
    formatChain(['joinedAudio'], originalFilters, 'original'),
    formatChain(
      [`${soundInputIndex}:a:0`],
      [...createSoundFilters(sound.startSec), `volume=${volumes.music}`],
      'music',
    ),
    formatChain(['original', 'music'], MIX_FILTERS, 'audio'),
  ];
}

/** The inputs are the segments, then the overlay and the Sound if present. The outputs are `video` and `audio`. */
export function createFilterGraph(plan: RenderPlan): string {
  const overlayInputIndex = plan.segments.length;
  const soundInputIndex = overlayInputIndex + (plan.overlayPath ? 1 : 0);
  return [
    ...createJoinChains(plan),
    ...createVideoChains(plan, overlayInputIndex),
    ...createAudioChains(plan, soundInputIndex),
  ].join(';');
}
