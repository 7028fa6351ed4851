import { randomUUID } from 'node:crypto';
import { ApiError } from '@short-video/contract/errors';
import { RECONNECT_TIMEOUT_MS, roomClientEvents } from '@short-video/contract/rooms';
import { createFakeRooms } from '../../../dev/fakes/fake-rooms';
import { createFakeRealtimeClient } from '../../../test/fake-realtime-client';

const feed = { id: randomUUID(), isMicrophoneOn: true, isCameraOn: true };
const rejectWith = (code) => () => Promise.reject(new ApiError(code, ''));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** `events` lists each new state, and the type of every other event. */
async function joinRoom({ join = () => ({ feeds: [feed] }), subscribe = () => ({ offerSdp: '' }) } = {}) {
  const realtime = createFakeRealtimeClient();
  realtime.connect();
  realtime.mockEvent(roomClientEvents.join, join);
  realtime.mockEvent(roomClientEvents.subscribe, subscribe);
  const api = { createRoomCredentials: async () => ({ realtimeToken: 'token', iceServers: [] }) };
  const events = [];
  createFakeRooms({ api, realtime }).client.joinRoom(randomUUID(), (event) => events.push(event.state ?? event.type));
  await jest.advanceTimersByTimeAsync(0);
  return { realtime, events };
}

it('receives its streams again after a reconnection just within 30 s', async () => {
  const { realtime, events } = await joinRoom();
  realtime.disconnect();
  await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS - 1);

  realtime.connect();
  await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);

  expect(events).toEqual(['connected', 'stream-added', 'stream-removed', 'reconnecting', 'connected', 'stream-added']);
});

it('gives up after 30 s, and does not join again later', async () => {
  const { realtime, events } = await joinRoom();
  realtime.disconnect();
  await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);

  realtime.connect();
  await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);

  expect(events.at(-1)).toBe('lost');
});

it('subscribes again while the media server is unavailable', async () => {
  const subscribe = jest.fn(() => ({ offerSdp: '' })).mockImplementationOnce(rejectWith('media_server_unavailable'));
  const { events } = await joinRoom({ subscribe });

  await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);

  expect(events).toEqual(['connected', 'stream-added']);
});

it('stays connected without a feed that the server withholds', async () => {
  const { events } = await joinRoom({ subscribe: rejectWith('not_found') });

  await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);

  expect(events).toEqual(['connected']);
});

it('does not repeat a join that the server refuses', async () => {
  const { events } = await joinRoom({ join: rejectWith('not_found') });

  await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);

  expect(events).toEqual(['refused']);
});
