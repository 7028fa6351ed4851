import type { RoomClient } from '@short-video/client/rooms/room-client';
import type { RtcStream } from '@short-video/client/rooms/webrtc';
import type { ComponentType } from 'react';

export type CameraFacing = 'user' | 'environment';

/** The microphone, and the camera if it was requested. They stay on until `release` is called. */
export interface Capture {
  stream: RtcStream;
  setFacing: (facing: CameraFacing) => Promise<void>;
  release: () => void;
}

export interface RoomVideoProps {
  stream: RtcStream;
  isMirrored?: boolean;
  /** Drawn above another video. */
  isOverlay?: boolean;
}

/** The media side of calls and live streams. */
export interface Rooms {
  client: RoomClient;
  /** Asks for the permissions, and resolves with null if one is refused. */
  startCapture: (options: { hasVideo: boolean; facing: CameraFacing }) => Promise<Capture | null>;
  /** Fills its parent. Received audio plays without it. */
  VideoView: ComponentType<RoomVideoProps>;
  /** Without a headset, `audio` uses the earpiece and `video` the speaker. Returns the function that ends it. */
  startAudioSession: (media: 'audio' | 'video') => () => void;
  /** Asks once per launch for the permission that Bluetooth headsets need on Android 12 and later. Never rejects. */
  requestHeadsetAccess: () => Promise<void>;
  /** Keeps a started capture's microphone on in the background. Call it in the foreground. Returns the function that ends it. */
  startCallService: () => () => void;
  /** `false` selects a connected headset, or else the earpiece. */
  setSpeakerOn: (isOn: boolean) => void;
  /** Returns the function that stops the tone. */
  playTone: (tone: 'ringtone' | 'ringback') => () => void;
  /** Stops a ringtone, and makes later calls only vibrate. Returns the function that ends this. */
  muteRingtone: () => () => void;
}
