import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

export function formatDateTime(time: string): string {
  return dayjs(time).format('MMM D, YYYY, HH:mm');
}

/** a minute, 3 hours, 2 days. */
export function formatElapsedTime(time: string): string {
  return dayjs(time).fromNow(true);
}

/** The `data` of a select or a segmented control. */
export function toOptions<Value extends string>(labels: Record<Value, string>): { value: Value; label: string }[] {
  return Object.entries<string>(labels).map(([value, label]) => ({ value: value as Value, label }));
}
