import { expect, it } from 'vitest';
import { getAgeYears } from './age';

it.each([
  ['2010-06-15', '2028-06-14T23:59:59Z', 17],
  ['2010-06-15', '2028-06-15T00:00:00Z', 18],
  ['2012-02-29', '2025-02-28T12:00:00Z', 12],
  ['2012-02-29', '2025-03-01T00:00:00Z', 13],
])('computes the age for birthDate=%s at %s as %i', (birthDate, now, expectedAge) => {
  expect(getAgeYears(birthDate, new Date(now))).toBe(expectedAge);
});
