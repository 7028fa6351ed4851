import { CameraView } from 'expo-camera';
import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { PickedMedia } from './media-library';
import { readVideoFile } from './read-video-file';

// The server publishes 720p H.264 of at most 8 Mbit/s with a stream copy.
const RECORDING_SIZE = { width: 720, height: 1280 };
const RECORDING_BITS_PER_SEC = 5_000_000;
const PHOTO_QUALITY = 0.9;

export interface CameraSession {
  /** Settles after `stopRecording`, or when the system ends the recording. On some phones it never settles. */
  recordVideo: () => Promise<PickedMedia>;
  stopRecording: () => void;
  takePhoto: () => Promise<PickedMedia>;
}

/** A change of `facing` or `mediaType` needs a new React key, because iOS reports readiness once per view. */
export interface CameraPreviewProps {
  facing: 'front' | 'back';
  mediaType: PickedMedia['type'];
  isTorchOn: boolean;
  /** From 0 to 1. */
  zoom: number;
  onReady: (session: CameraSession) => void;
  onError: () => void;
}

function createSession(view: CameraView): CameraSession {
  return {
    recordVideo: async () => {
      // Without a codec, iOS records HEVC and ignores videoBitrate.
      const recording = await view.recordAsync({ codec: 'avc1' });
      if (!recording) throw new Error('recordAsync returned no file');
      const durationSec = await readVideoFile(recording.uri, (_player, fileDurationSec) => fileDurationSec);
      return { type: 'video', uri: recording.uri, durationSec, ...RECORDING_SIZE };
    },
    stopRecording: () => view.stopRecording(),
    takePhoto: async () => {
      const { uri, width, height } = await view.takePictureAsync({ quality: PHOTO_QUALITY });
      return { type: 'image', uri, width, height, durationSec: 0 };
    },
  };
}

export function DeviceCameraPreview({
  facing,
  mediaType,
  isTorchOn,
  zoom,
  onReady,
  onError,
}: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);
  return (
    <CameraView
      ref={viewRef}
      facing={facing}
      mode={mediaType === 'video' ? 'video' : 'picture'}
      ratio="16:9"
      // On iOS this sets the same session preset as videoQuality.
      pictureSize={mediaType === 'image' ? '1920x1080' : undefined}
      videoQuality="720p"
      videoBitrate={RECORDING_BITS_PER_SEC}
      enableTorch={isTorchOn}
      zoom={zoom}
      onCameraReady={() => viewRef.current && onReady(createSession(viewRef.current))}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
