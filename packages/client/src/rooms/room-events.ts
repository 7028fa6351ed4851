import type { Feed, RoomCloseReason } from '@short-video/contract/rooms';
import type { UserSummary } from '@short-video/contract/users';
import type { RtcStream } from './webrtc';

/** `refused` means that the server did not admit the user, and `lost` that reconnecting timed out. */
export type ClosedRoomState = RoomCloseReason | 'refused' | 'lost';
export type RoomState = 'connecting' | 'connected' | 'reconnecting' | ClosedRoomState;

export interface RemoteStream extends Feed {
  user: UserSummary;
  stream: RtcStream;
}

export type RoomEvent =
  | { type: 'stream-added'; remoteStream: RemoteStream }
  | { type: 'stream-changed'; feed: Feed }
  | { type: 'stream-removed'; feedId: string }
  | { type: 'state-changed'; state: RoomState };

export function isClosedState(state: RoomState): state is ClosedRoomState {
  return !['connecting', 'connected', 'reconnecting'].includes(state);
}
