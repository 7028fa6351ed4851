export const WAVEFORM_BAR_COUNT = 28;

/** Reduces or stretches `levels` to one per bar. A bar shows the peak of the levels that it covers. */
export function resampleLevels(levels: number[]): number[] {
  const step = levels.length / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_value, index) => {
    const coveredLevels = levels.slice(Math.floor(index * step), Math.ceil((index + 1) * step));
    return Math.round(100 * Math.max(0, ...coveredLevels)) / 100;
  });
}
