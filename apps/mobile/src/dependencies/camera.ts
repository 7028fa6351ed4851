import { Camera as ExpoCamera } from 'expo-camera';
import type { ImageProps } from 'expo-image';
import type { ComponentType } from 'react';
import { type CameraPreviewProps, DeviceCameraPreview } from './DeviceCameraPreview';
import { readVideoFile } from './read-video-file';

const THUMBNAIL_MAX_EDGE_PX = 320;

export interface CameraPermissions {
  hasCamera: boolean;
  hasMicrophone: boolean;
}

export interface Camera {
  getPermissions: () => Promise<CameraPermissions>;
  /** Resolves when the user has answered the system's prompts, if it shows any. */
  requestPermissions: () => Promise<void>;
  /** Holds the camera and the microphone while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Returns one frame of a local video file. */
  createThumbnail: (uri: string, timeSec: number) => Promise<NonNullable<ImageProps['source']> | null>;
}

export const deviceCamera: Camera = {
  getPermissions: async () => ({
    hasCamera: (await ExpoCamera.getCameraPermissionsAsync()).granted,
    hasMicrophone: (await ExpoCamera.getMicrophonePermissionsAsync()).granted,
  }),
  requestPermissions: async () => {
    await ExpoCamera.requestCameraPermissionsAsync();
    await ExpoCamera.requestMicrophonePermissionsAsync();
  },
  Preview: DeviceCameraPreview,
  createThumbnail: (uri, timeSec) =>
    readVideoFile(uri, async (player) => {
      const options = { maxWidth: THUMBNAIL_MAX_EDGE_PX, maxHeight: THUMBNAIL_MAX_EDGE_PX };
      const [thumbnail] = await player.generateThumbnailsAsync([timeSec], options);
      return thumbnail ?? null;
    }),
};
