import { expect, it } from 'vitest';
import { getCallStatus } from './calls.mappers';

it.each([
  [44_999, 'ringing'],
  [45_000, 'missed'],
])('gives a call that has rung for %i ms the status %s', (elapsedMs, expectedStatus) => {
  const clock = { now: () => new Date(elapsedMs) };

  expect(getCallStatus({ clock }, { status: 'ringing', createdAt: new Date(0) })).toBe(expectedStatus);
});
