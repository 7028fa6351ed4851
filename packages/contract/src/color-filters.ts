export type Rgb = readonly [red: number, green: number, blue: number];

/**
 * Each channel, from 0 to 1, becomes `lift + (1 - lift) * gain * desaturatedValue`.
 * This form is both a colour matrix and a stack of blend layers, which a phone can put over a playing video.
 */
export interface ColorGrade {
  /** From 0 (grey) to 1 (unchanged). */
  saturation: number;
  gain: Rgb;
  /** A positive value fades the shadows, and a negative one adds contrast. */
  lift: Rgb;
}

export const FILTER_NAMES = [
  'vivid',
  'warm',
  'cool',
  'golden',
  'rose',
  'teal',
  'faded',
  'sepia',
  'mono',
  'noir',
] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

export const COLOR_GRADES: Record<FilterName, ColorGrade> = {
  vivid: { saturation: 1, gain: [1.12, 1.12, 1.12], lift: [-0.12, -0.12, -0.12] },
  warm: { saturation: 1, gain: [1.08, 1, 0.84], lift: [0.03, 0.01, 0] },
  cool: { saturation: 1, gain: [0.86, 0.98, 1.1], lift: [0, 0.01, 0.05] },
  golden: { saturation: 0.85, gain: [1.2, 1.06, 0.76], lift: [0, -0.03, -0.05] },
  rose: { saturation: 0.85, gain: [1.05, 0.9, 0.96], lift: [0.12, 0.03, 0.08] },
  teal: { saturation: 0.8, gain: [1.12, 1, 0.88], lift: [-0.16, 0.04, 0.1] },
  faded: { saturation: 0.65, gain: [0.94, 0.93, 0.9], lift: [0.16, 0.15, 0.16] },
  sepia: { saturation: 0, gain: [1.1, 0.94, 0.72], lift: [0.08, 0.04, 0] },
  mono: { saturation: 0, gain: [1, 1, 1], lift: [0, 0, 0] },
  noir: { saturation: 0, gain: [1.16, 1.16, 1.16], lift: [-0.3, -0.3, -0.3] },
};

/** The weights of the `saturation` blend mode in the W3C compositing specification. */
const LUMA_WEIGHTS: Rgb = [0.3, 0.59, 0.11];

export function mapChannels<Value>(getValue: (channel: 0 | 1 | 2) => Value): [Value, Value, Value] {
  return [getValue(0), getValue(1), getValue(2)];
}

/** One row for each output channel: the factors of red, green and blue, then an offset. */
export function getColorMatrix(filter: FilterName): number[][] {
  const { saturation, gain, lift } = COLOR_GRADES[filter];
  return mapChannels((output) => [
    ...mapChannels((input) => {
      const weight = (1 - saturation) * LUMA_WEIGHTS[input] + (input === output ? saturation : 0);
      return (1 - lift[output]) * gain[output] * weight;
    }),
    lift[output],
  ]);
}
