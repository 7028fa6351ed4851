import { createRoomClient } from '@short-video/client/rooms/room-client';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import type { AppDependencies } from './app-dependencies';
import { startCallService } from './call-service';
import { createDeviceCallAudio } from './device-call-audio';
import { DeviceRoomVideo } from './DeviceRoomVideo';
import type { Rooms } from './rooms';

/** Landscape, as the sensor is. The frames are rotated to the orientation of the phone. */
const VIDEO_FORMAT = { width: 1280, height: 720, frameRate: 30 };

const startCapture: Rooms['startCapture'] = async ({ hasVideo, facing }) => {
  const stream = await mediaDevices
    .getUserMedia({ audio: true, video: hasVideo && { ...VIDEO_FORMAT, facingMode: facing } })
    .catch((error: unknown) => {
      if ((error as { name?: string }).name === 'SecurityError') return null;
      throw error;
    });
  // When only one of two permissions is refused, getUserMedia resolves without that track.
  if (stream?.getTracks().length !== (hasVideo ? 2 : 1)) {
    stream?.release();
    return null;
  }
  return {
    stream,
    setFacing: async (facingMode) => stream.getVideoTracks()[0]?.applyConstraints({ ...VIDEO_FORMAT, facingMode }),
    release: () => stream.release(),
  };
};

export function createDeviceRooms({ api, realtime }: Pick<AppDependencies, 'api' | 'realtime'>): Rooms {
  return {
    client: createRoomClient({
      api,
      realtime,
      createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
    }),
    startCapture,
    startCallService,
    VideoView: DeviceRoomVideo,
    ...createDeviceCallAudio(),
  };
}
