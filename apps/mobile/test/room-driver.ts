import { randomUUID } from 'node:crypto';
import { roomClientEvents, roomRoutes } from '@short-video/contract/rooms';
import type { UserSummary } from '@short-video/contract/users';
import { waitFor } from '@testing-library/react-native';
import { mockRoute } from './mock-server';
import type { Phone } from './phone';

/** Answers the signalling of a room in which `publishers` have feeds. Returns those feeds. */
export function mockRoom(phone: Phone, publishers: UserSummary[]) {
  const feeds = publishers.map((user) => ({ id: user.id, isMicrophoneOn: true, isCameraOn: true }));
  mockRoute(roomRoutes.createRoomCredentials, () => ({
    realtimeToken: 'token',
    iceServers: [],
    credentialsExpireAt: '',
  }));
  phone.realtime.mockEvent(roomClientEvents.join, () => ({ feeds }));
  phone.realtime.mockEvent(roomClientEvents.publish, () => ({ feedId: randomUUID(), answerSdp: '' }));
  phone.realtime.mockEvent(roomClientEvents.subscribe, ({ feedId }) => ({
    offerSdp: '',
    user: publishers.find((user) => user.id === feedId),
  }));
  return feeds;
}

export function listSentPayloads(phone: Phone, event: { name: string }) {
  return phone.realtime.sentEvents.filter(({ name }) => name === event.name).map(({ payload }) => payload);
}

export function waitForCaptureCount(phone: Phone, expectedCount: number) {
  return waitFor(() => expect(phone.rooms.captures.size).toBe(expectedCount));
}
