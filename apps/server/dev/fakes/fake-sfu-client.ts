import { randomUUID } from 'node:crypto';
import { ApiError } from '@short-video/contract/errors';
import type { SfuClient } from '../../src/infra/sfu/sfu-client';

/** The smallest document that the contract accepts. */
export const FAKE_SDP = 'v=0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 111\r\n';

export interface FakeSfuClient extends SfuClient {
  roomIds: Set<string>;
  handles: Set<string>;
  setAvailable: (isAvailable: boolean) => void;
}

/** Completes the signalling and carries no media. It serves the phone's fake peer connections. */
export function createFakeSfuClient(): FakeSfuClient {
  const roomIds = new Set<string>();
  const handles = new Set<string>();
  let isAvailable = true;

  function sendRequest<Result>(respond: () => Result): Promise<Result> {
    if (!isAvailable) return Promise.reject(new ApiError('media_server_unavailable', 'the fake SFU is unavailable'));
    return Promise.resolve(respond());
  }

  function openHandle(): string {
    const handle = randomUUID();
    handles.add(handle);
    return handle;
  }

  return {
    selectServer: () => sendRequest(() => 'fake:sfu'),
    publishFeed: ({ room, onActive }) =>
      sendRequest(() => {
        roomIds.add(room.id);
        onActive();
        return { handle: openHandle(), answerSdp: FAKE_SDP };
      }),
    subscribeToFeed: () => sendRequest(() => ({ handle: openHandle(), offerSdp: FAKE_SDP })),
    startSubscription: () => sendRequest(() => undefined),
    selectLayer: () => sendRequest(() => undefined),
    closeHandle: (handle) => sendRequest(() => void handles.delete(handle)),
    destroyRoom: (room) => sendRequest(() => void roomIds.delete(room.id)),
    close: () => Promise.resolve(),

    roomIds,
    handles,
    setAvailable: (newValue) => {
      isAvailable = newValue;
    },
  };
}
