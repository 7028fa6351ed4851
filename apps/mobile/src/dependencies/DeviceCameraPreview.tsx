import { CameraView } from 'expo-camera';
import { type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { PickedMedia } from './media-library';
import { readVideoFile } from './read-video-file';

// The server publishes 720p H.264 of at most 8 Mbit/s with a stream copy.
const RECORDING_SIZE = { width: 720, height: 1280 };
const RECORDING_BITS_PER_SEC = 5_000_000;
const PHOTO_QUALITY = 0.9;
const PROGRESS_INTERVAL_SEC = 0.25;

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

function createSession(view: CameraView, isStopRequestedRef: RefObject<boolean>): CameraSession {
  return {
    recordVideo: async () => {
      isStopRequestedRef.current = false;
      // Without a codec, iOS records HEVC and ignores videoBitrate.
      const recording = await view.recordAsync({ codec: 'avc1', progressUpdateInterval: PROGRESS_INTERVAL_SEC });
      if (!recording) throw new Error('recordAsync returned no file');
      const durationSec = await readVideoFile(recording.uri, (_player, fileDurationSec) => fileDurationSec);
      return { type: 'video', uri: recording.uri, durationSec, ...RECORDING_SIZE };
    },
    stopRecording: () => {
      isStopRequestedRef.current = true;
      view.stopRecording();
    },
    takePhoto: async () => {
      const { uri, width, height } = await view.takePictureAsync({ quality: PHOTO_QUALITY });
      return { type: 'image', uri, width, height, durationSec: 0 };
    },
  };
}

function useIsAfterFirstFrame(): boolean {
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsAfterFirstFrame(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isAfterFirstFrame;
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
  const isStopRequestedRef = useRef(false);
  // On Android, removing a view unbinds every camera of the app, so the previous view must be gone before this one binds.
  if (!useIsAfterFirstFrame()) return null;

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
      onCameraReady={() => viewRef.current && onReady(createSession(viewRef.current, isStopRequestedRef))}
      // iOS starts a recording asynchronously, and ignores a stop that arrives before the start.
      onRecordingProgress={() => isStopRequestedRef.current && viewRef.current?.stopRecording()}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
