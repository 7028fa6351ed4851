import dayjs from 'dayjs';

const MAX_BADGE_COUNT = 99;
const COUNT_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

/** 999, 1.2K, 123K, 1M. It rounds down, so that 999,999 does not become 1000K. */
export function formatCount(count: number): string {
  const unit = COUNT_UNITS.find(({ size }) => count >= size);
  if (!unit) return String(count);
  const value = Math.floor((10 * count) / unit.size) / 10;
  return `${value >= 100 ? Math.floor(value) : value}${unit.suffix}`;
}

/** 99, then 99+. */
export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** 1 video, 1.2K videos. */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** now, 5m, 3h, 2d, then the date. */
export function formatAge(time: string): string {
  const now = dayjs();
  if (now.diff(time, 'minute') < 1) return 'now';
  if (now.diff(time, 'hour') < 1) return `${now.diff(time, 'minute')}m`;
  if (now.diff(time, 'day') < 1) return `${now.diff(time, 'hour')}h`;
  if (now.diff(time, 'week') < 1) return `${now.diff(time, 'day')}d`;
  return dayjs(time).format(now.isSame(time, 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** 0:07, 12:34, 1:02:03. */
export function formatDuration(durationSec: number): string {
  const totalSec = Math.max(0, Math.round(durationSec));
  const [hours, minutes] = [Math.floor(totalSec / 3600), Math.floor(totalSec / 60) % 60];
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
