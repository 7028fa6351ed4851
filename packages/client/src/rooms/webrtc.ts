/** The parts of WebRTC that rooms use. Both react-native-webrtc and the DOM provide them. */
import type { RoomCredentials } from '@short-video/contract/rooms';

export interface RtcTrack {
  readonly kind: string;
  enabled: boolean;
}

export interface RtcStream {
  getTracks(): RtcTrack[];
}

export interface RtcEncoding {
  active: boolean;
  rid: string;
  scaleResolutionDownBy: number;
  maxBitrate: number;
}

export interface RtcStats {
  type: string;
  kind?: string;
  packetsReceived?: number;
  packetsLost?: number;
}

export interface RtcPeerConnection {
  readonly connectionState: string;
  readonly localDescription: { sdp: string } | null;
  addTransceiver(
    trackOrKind: RtcTrack | string,
    init: { direction: 'sendonly'; sendEncodings?: RtcEncoding[] },
  ): unknown;
  /** Creates the offer, or the answer to the remote offer. */
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: { type: 'offer' | 'answer'; sdp: string }): Promise<void>;
  getStats(): Promise<{ forEach(callback: (stats: RtcStats) => void): void }>;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(type: 'track', listener: (event: { streams: readonly RtcStream[] }) => void): void;
  close(): void;
}

export type CreatePeerConnection = (configuration: {
  iceServers: RoomCredentials['iceServers'];
  bundlePolicy: 'max-bundle';
}) => RtcPeerConnection;
