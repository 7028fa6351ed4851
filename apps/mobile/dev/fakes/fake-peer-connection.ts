import type { RtcPeerConnection, RtcStream } from '@short-video/client/rooms/webrtc';

const FAKE_SDP = 'v=0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 111\r\n';

type Listener = (event: { streams: RtcStream[] }) => void;

/** Connects as soon as it has both descriptions, and carries no media. A remote offer yields `createStream()`. */
export function createFakePeerConnection(createStream: () => RtcStream): RtcPeerConnection {
  const listeners = new Map<string, Listener>();
  let hasRemoteDescription = false;

  function connectIfNegotiated(): Promise<void> {
    if (hasRemoteDescription && connection.localDescription) {
      connection.connectionState = 'connected';
      listeners.get('connectionstatechange')?.({ streams: [] });
    }
    return Promise.resolve();
  }

  const connection = {
    connectionState: 'new',
    localDescription: null as RtcPeerConnection['localDescription'],
    addTransceiver: () => undefined,
    setLocalDescription: () => {
      connection.localDescription = { sdp: FAKE_SDP };
      return connectIfNegotiated();
    },
    setRemoteDescription: ({ type }: { type: string }) => {
      hasRemoteDescription = true;
      if (type === 'offer') listeners.get('track')?.({ streams: [createStream()] });
      return connectIfNegotiated();
    },
    getStats: () => Promise.resolve([]),
    addEventListener: (type: string, listener: Listener) => void listeners.set(type, listener),
    close: () => {
      connection.connectionState = 'closed';
    },
  };
  return connection;
}
