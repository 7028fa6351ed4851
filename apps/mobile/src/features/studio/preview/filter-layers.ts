import {
  COLOR_GRADES,
  type FilterName,
  getColorMatrix,
  mapChannels,
  type Rgb,
} from '@short-video/contract/color-filters';

export interface FilterLayer {
  mixBlendMode: 'saturation' | 'multiply' | 'color-dodge' | 'screen' | 'color-burn';
  backgroundColor: string;
}

function formatColor(channels: Rgb, alpha = 1): string {
  return `rgba(${channels.map((value) => Math.round(255 * value)).join(', ')}, ${alpha.toFixed(3)})`;
}

const BLACK = formatColor([0, 0, 0]);
const WHITE = formatColor([1, 1, 1]);
const GREY: Rgb = [0.5, 0.5, 0.5];

/** A layer of this colour changes nothing. */
const NEUTRAL_COLORS: Record<FilterLayer['mixBlendMode'], string> = {
  saturation: formatColor(GREY, 0),
  multiply: WHITE,
  'color-dodge': BLACK,
  screen: BLACK,
  'color-burn': WHITE,
};

/** Solid layers, from bottom to top, that together equal the filter's colour matrix. */
export function listFilterLayers(filter: FilterName): FilterLayer[] {
  const { saturation, gain, lift } = COLOR_GRADES[filter];
  const formatChannels = (getValue: (channel: 0 | 1 | 2) => number): string => formatColor(mapChannels(getValue));
  const layers: FilterLayer[] = [
    { mixBlendMode: 'saturation', backgroundColor: formatColor(GREY, 1 - saturation) },
    // A gain below 1 is a multiplication. A gain above 1 is a dodge, which divides by `1 - layer`.
    { mixBlendMode: 'multiply', backgroundColor: formatChannels((channel) => Math.min(1, gain[channel])) },
    { mixBlendMode: 'color-dodge', backgroundColor: formatChannels((channel) => Math.max(0, 1 - 1 / gain[channel])) },
    // A positive lift is a screen. A negative lift is a burn, which divides the distance to white by `layer`.
    { mixBlendMode: 'screen', backgroundColor: formatChannels((channel) => Math.max(0, lift[channel])) },
    { mixBlendMode: 'color-burn', backgroundColor: formatChannels((channel) => Math.min(1, 1 / (1 - lift[channel]))) },
  ];
  return layers.filter((layer) => layer.backgroundColor !== NEUTRAL_COLORS[layer.mixBlendMode]);
}

/** Skia's 4x5 form, which adds a column and a row for alpha. */
export function getSkiaColorMatrix(filter: FilterName): number[] {
  const colorRows = getColorMatrix(filter).flatMap((row) => [...row.slice(0, 3), 0, ...row.slice(3)]);
  return [...colorRows, 0, 0, 0, 1, 0];
}
