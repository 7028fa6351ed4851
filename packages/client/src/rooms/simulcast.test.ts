import { expect, it } from 'vitest';
import { applyPacketSample, INITIAL_LAYER_STATE } from './simulcast';

const repeatSample = (count: number, lostCount: number) => Array(count).fill(lostCount);

it.each([
  { name: 'keeps the top layer under slight loss', lostCounts: repeatSample(20, 3), expectedLayer: 2 },
  { name: 'steps down after one sample with loss', lostCounts: [0, 10], expectedLayer: 1 },
  { name: 'stops at the smallest layer', lostCounts: repeatSample(5, 30), expectedLayer: 0 },
  { name: 'stays down shortly after the loss', lostCounts: [10, ...repeatSample(7, 0)], expectedLayer: 1 },
  { name: 'steps up after 8 samples without loss', lostCounts: [10, 10, ...repeatSample(8, 0)], expectedLayer: 1 },
])('$name', ({ lostCounts, expectedLayer }) => {
  let state = INITIAL_LAYER_STATE;

  for (const lostCount of lostCounts) {
    state = applyPacketSample(state, {
      packetsReceived: state.packetsReceived + 100 - lostCount,
      packetsLost: state.packetsLost + lostCount,
    });
  }

  expect(state.layer).toBe(expectedLayer);
});
