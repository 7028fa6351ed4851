import { CAPTURE_TIMEOUT_MS, Recorder } from './recorder';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A recorder whose camera reports the elapsed time as the duration of each recording. */
function createRecorder() {
  const segments = [];
  const listeners = { onComplete: jest.fn(), onError: jest.fn() };
  const recorder = new Recorder({
    ...listeners,
    getSegments: () => segments,
    addSegment: async ({ durationSec }, speedFactor) => void segments.push({ durationSec, speedFactor }),
  });
  const session = {
    recordVideo: () =>
      new Promise((resolve) => {
        const startedAtMs = Date.now();
        session.stopRecording = () => resolve({ durationSec: (Date.now() - startedAtMs) / 1000 });
      }),
  };
  recorder.setSession(session);
  return { recorder, session, segments, ...listeners };
}

async function recordFor(recorder: Recorder, durationMs: number) {
  recorder.startCapture();
  await jest.advanceTimersByTimeAsync(durationMs);
  recorder.stopCapture();
  await jest.advanceTimersByTimeAsync(0);
}

it.each([
  [0.5, 5],
  [3, 30],
])('stops at the limit, counted after speedFactor=%d', async (speedFactor, expectedDurationSec) => {
  const { recorder, segments, onComplete } = createRecorder();
  await recordFor(recorder, 5000);
  recorder.updateSettings({ limitSec: 15, speedFactor });

  await recordFor(recorder, 60_000);

  expect(segments[1]).toEqual({ durationSec: expectedDurationSec, speedFactor });
  expect(onComplete).toHaveBeenCalledTimes(1);
});

it.each([3, 10])('starts recording after timerSec=%d', async (timerSec) => {
  const { recorder, segments } = createRecorder();
  recorder.updateSettings({ timerSec });

  await recordFor(recorder, 12_000);

  expect(segments).toMatchObject([{ durationSec: 12 - timerSec }]);
});

it('records nothing after a cancelled countdown', async () => {
  const { recorder, segments } = createRecorder();
  recorder.updateSettings({ timerSec: 3 });

  await recordFor(recorder, 2000);
  await jest.runAllTimersAsync();

  expect(segments).toEqual([]);
});

it('times out a recording that never settles, and keeps the earlier segments', async () => {
  const { recorder, session, segments, onError } = createRecorder();
  await recordFor(recorder, 1000);
  session.recordVideo = () => new Promise(() => undefined);

  await recordFor(recorder, 1000);
  await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS);

  expect(onError).toHaveBeenCalledTimes(1);
  expect(recorder.state).toMatchObject({ phase: 'idle', sessionId: 1 });
  expect(segments).toHaveLength(1);
});
