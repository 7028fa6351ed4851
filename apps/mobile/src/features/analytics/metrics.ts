import type { Metrics } from '@short-video/contract/analytics';
import { formatCount } from '../../ui/format';

export type MetricName = keyof Metrics;

export const METRIC_LABELS: Record<MetricName, string> = {
  views: 'Views',
  likes: 'Likes',
  followersGained: 'New followers',
};

/** +25%, −10%, or the absolute change when the previous period has none to compare with. */
export function formatChange(total: number, previousTotal: number): string {
  if (total === previousTotal) return 'No change';
  if (previousTotal === 0) return `+${formatCount(total)}`;
  const percent = Math.round((100 * Math.abs(total - previousTotal)) / previousTotal);
  return `${total > previousTotal ? '+' : '−'}${formatCount(percent)}%`;
}

/** The smallest whole step with one significant digit for which `sectionCount` steps reach `maxValue`. */
export function getAxisStep(maxValue: number, sectionCount: number): number {
  const minStep = Math.max(1, maxValue / sectionCount);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return Math.ceil(minStep / magnitude) * magnitude;
}
