import { formatCount, formatDuration } from './format';

it.each([
  [999, '999'],
  [1000, '1K'],
  [1250, '1.2K'],
  [999_999, '999K'],
  [1_000_000, '1M'],
])('formats the count %i as %s', (count, expectedText) => {
  expect(formatCount(count)).toBe(expectedText);
});

it.each([
  [7.4, '0:07'],
  [59.6, '1:00'],
  [3723, '1:02:03'],
])('formats the duration %d s as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
