import { createRoomClient } from '@short-video/client/rooms/room-client';
import type { CameraFacing, Capture, Rooms } from '../../src/dependencies/rooms';
import type { FakeDeviceOptions } from './fake-device';
import { createFakePeerConnection } from './fake-peer-connection';
import { type FakeStream, StandInVideo } from './StandInVideo';

export interface FakeRooms extends Rooms {
  /** The captures that have not been released. */
  captures: Set<Capture & { facing: CameraFacing }>;
  playingTones: Set<string>;
  isSpeakerOn: boolean;
  isCallServiceRunning: boolean;
  hasRequestedHeadsetAccess: boolean;
  ringtoneMuteCount: number;
  /** A test replaces it to refuse the permissions, or to delay the capture. */
  requestPermissions: () => Promise<boolean>;
}

/** The real RoomClient on fake peer connections, so signalling is real and no media flows. */
export function createFakeRooms({ api, realtime }: Pick<FakeDeviceOptions, 'api' | 'realtime'>): FakeRooms {
  let streamCount = 0;

  function createStream(kinds = ['audio', 'video']): FakeStream {
    const tracks = kinds.map((kind) => ({ kind, enabled: true }));
    streamCount += 1;
    return { index: streamCount, getTracks: () => tracks };
  }

  const rooms: FakeRooms = {
    client: createRoomClient({ api, realtime, createPeerConnection: () => createFakePeerConnection(createStream) }),
    startCapture: async ({ hasVideo, facing }) => {
      if (!(await rooms.requestPermissions())) return null;
      const capture = {
        facing,
        stream: createStream(hasVideo ? ['audio', 'video'] : ['audio']),
        setFacing: (newFacing: CameraFacing) => {
          capture.facing = newFacing;
          return Promise.resolve();
        },
        release: (): void => void rooms.captures.delete(capture),
      };
      rooms.captures.add(capture);
      return capture;
    },
    VideoView: StandInVideo,
    startAudioSession: (media) => {
      rooms.setSpeakerOn(media === 'video');
      return () => rooms.setSpeakerOn(false);
    },
    requestHeadsetAccess: () => {
      rooms.hasRequestedHeadsetAccess = true;
      return Promise.resolve();
    },
    startCallService: () => {
      // Android 14 crashes an app that starts this service without the microphone permission.
      if (rooms.captures.size === 0) throw new Error('the call service was started without a capture');
      rooms.isCallServiceRunning = true;
      return () => {
        rooms.isCallServiceRunning = false;
      };
    },
    setSpeakerOn: (isOn) => {
      rooms.isSpeakerOn = isOn;
    },
    playTone: (tone) => {
      rooms.playingTones.add(tone);
      return () => void rooms.playingTones.delete(tone);
    },
    muteRingtone: () => {
      rooms.ringtoneMuteCount += 1;
      return () => {
        rooms.ringtoneMuteCount -= 1;
      };
    },

    captures: new Set(),
    playingTones: new Set(),
    isSpeakerOn: false,
    isCallServiceRunning: false,
    hasRequestedHeadsetAccess: false,
    ringtoneMuteCount: 0,
    requestPermissions: () => Promise.resolve(true),
  };
  return rooms;
}
