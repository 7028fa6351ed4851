import { type FilterName, getColorMatrix } from '@short-video/contract/color-filters';
import type { Size } from '@short-video/contract/edit-spec';
import { type EffectName, FLASH, PULSE, SHAKE, VIGNETTE } from '@short-video/contract/effects';
import { FRAME_RATE, type PlannedSegment } from './render-plan';

const BT709_OPTIONS = 'out_color_matrix=bt709:out_range=tv';

// 203 nits is the reference white of HDR video, and 1,000 nits its nominal peak: 1000 / 203 = 4.93.
const TONE_MAPPING_FILTERS = [
  'format=yuv420p10le',
  'zscale=t=linear:npl=203',
  'format=gbrpf32le',
  'zscale=p=bt709',
  'tonemap=mobius:desat=0:peak=4.93',
  'zscale=t=bt709:m=bt709:r=tv',
];

function createScaleFilters({ video }: PlannedSegment, size: Size): string[] {
  const ratio = Math.min(size.width / video.width, size.height / video.height);
  const scaleEdge = (lengthPx: number): number => Math.max(2, 2 * Math.round((lengthPx * ratio) / 2));
  const scale = `scale=${scaleEdge(video.width)}:${scaleEdge(video.height)}`;
  // Tone mapping after scaling processes fewer pixels.
  if (video.isHdr) return [scale, ...TONE_MAPPING_FILTERS];

  // Players assume BT.709 for untagged HD video, while the scale filter assumes BT.601.
  const isUntaggedHd = !video.colorSpace && Math.min(video.width, video.height) >= 720;
  return [`${scale}:in_color_matrix=${isUntaggedHd ? 'bt709' : 'auto'}:${BT709_OPTIONS}`];
}

function createColorFilters(filter: FilterName): string[] {
  // colorchannelmixer has no offsets, so each offset is the factor of an opaque alpha channel.
  const factors = getColorMatrix(filter).flatMap((row, rowIndex) =>
    row.map((factor, columnIndex) => `${'rgb'[rowIndex]}${'rgba'[columnIndex]}=${factor.toFixed(5)}`),
  );
  return [
    'scale=in_color_matrix=bt709:in_range=tv',
    'format=gbrap',
    `colorchannelmixer=${factors.join(':')}`,
    `scale=${BT709_OPTIONS}`,
    'format=yuv420p',
  ];
}

export function createSegmentVideoFilters(segment: PlannedSegment, size: Size, filter?: FilterName): string[] {
  return [
    `setpts=PTS/${segment.speedFactor}`,
    `fps=${FRAME_RATE}:start_time=0:eof_action=pass`,
    ...createScaleFilters(segment, size),
    'format=yuv420p',
    // Before the padding, which must stay black.
    ...(filter ? createColorFilters(filter) : []),
    'setsar=1',
    `pad=${size.width}:${size.height}:-1:-1`,
    // Repeats a photo, or the last frame of a stream that ends early.
    'tpad=stop_mode=clone:stop=-1',
    `trim=end_frame=${segment.frameCount}`,
  ];
}

export function createEffectFilters(effect: EffectName, { width, height }: Size): string[] {
  switch (effect) {
    case 'pulse': {
      const zoom = `1+${PULSE.amplitude}*(1-cos(2*PI*time/${PULSE.periodSec}))/2`;
      return [`zoompan=z=${zoom}:x=(iw-iw/zoom)/2:y=(ih-ih/zoom)/2:d=1:s=${width}x${height}:fps=${FRAME_RATE}`];
    }
    case 'shake': {
      const x = `(iw-ow)*(1+sin(2*PI*t/${SHAKE.periodXSec}))/2`;
      const y = `(ih-oh)*(1+sin(2*PI*t/${SHAKE.periodYSec}))/2`;
      return [`crop=iw*${SHAKE.cropRatio}:ih*${SHAKE.cropRatio}:${x}:${y}`, `scale=${width}:${height}`, 'setsar=1'];
    }
    case 'flash': {
      const opacity = `${FLASH.maxOpacity}*sin(PI*t/${FLASH.periodSec})^${FLASH.exponent}`;
      // eq scales luma around 0.5, and limited-range white is 0.42 above that.
      return [`eq=eval=frame:contrast=1-${opacity}:saturation=1-${opacity}:brightness=0.42*${opacity}`];
    }
    case 'vignette':
      return [`vignette=angle=${VIGNETTE.angleRad}:dither=0`];
    case 'mirror':
      return ['hflip'];
  }
}

export function createOverlayFilters({ width, height }: Size): string[] {
  return [`scale=${width}:${height}:${BT709_OPTIONS}`, 'format=yuva420p'];
}
