import type { Clock } from '../../src/infra/clock';

export interface AdjustableClock extends Clock {
  advanceByMs: (durationMs: number) => void;
}

/** Runs at the speed of the system clock, from an offset. */
export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceByMs: (durationMs) => {
      offsetMs += durationMs;
    },
  };
}
