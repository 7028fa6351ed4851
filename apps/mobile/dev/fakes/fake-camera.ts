import { createElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type { Camera, CameraPermissions } from '../../src/dependencies/camera';
import type { CameraPreviewProps, CameraSession } from '../../src/dependencies/DeviceCameraPreview';
import type { PickedMedia } from '../../src/dependencies/media-library';
import type { FakeFileSystem } from './fake-file-system';

export interface FakeCamera extends Camera {
  permissions: CameraPermissions;
  /** The content and the duration of each recording or photo from now on. */
  nextCapture: { bytes: Uint8Array; durationSec: number };
  /** What happens to the promise of a recording when it ends. */
  recordingOutcome: 'resolve' | 'reject' | 'pending';
  /** null while the camera is released. */
  previewProps: CameraPreviewProps | null;
  /** Ends the recording in progress, as the system does for a phone call. */
  endRecording: () => void;
}

export function createFakeCamera({ fileSystem }: { fileSystem: FakeFileSystem }): FakeCamera {
  let recording: { resolve: (media: PickedMedia) => void; reject: (error: Error) => void } | undefined;

  function createCapture(type: PickedMedia['type']): PickedMedia {
    const { bytes, durationSec } = camera.nextCapture;
    return { type, uri: fileSystem.addCacheFile(bytes), width: 72, height: 128, durationSec };
  }

  function endRecording(): void {
    if (camera.recordingOutcome === 'resolve') recording?.resolve(createCapture('video'));
    if (camera.recordingOutcome === 'reject') recording?.reject(new Error('video recording failed'));
    recording = undefined;
  }

  function setPreviewProps(props: CameraPreviewProps): void {
    camera.previewProps = props;
  }

  function releaseCamera(): void {
    camera.previewProps = null;
    // On iOS, expo-camera discards the recording of a view that unmounts.
    recording?.reject(new Error('camera unmounted during a recording'));
  }

  const session: CameraSession = {
    recordVideo: () => new Promise((resolve, reject) => (recording = { resolve, reject })),
    stopRecording: endRecording,
    takePhoto: () => Promise.resolve(createCapture('image')),
  };

  function Preview(props: CameraPreviewProps): ReactNode {
    const reportReady = useEffectEvent(() => props.onReady(session));
    useEffect(() => setPreviewProps(props));
    useEffect(() => {
      reportReady();
      return releaseCamera;
    }, []);
    return createElement(View);
  }

  const camera: FakeCamera = {
    permissions: { hasCamera: true, hasMicrophone: true },
    nextCapture: { bytes: new Uint8Array(1), durationSec: 1 },
    recordingOutcome: 'resolve',
    previewProps: null,
    endRecording,
    getPermissions: () => Promise.resolve(camera.permissions),
    requestPermissions: () => Promise.resolve(),
    Preview,
    createThumbnail: (uri, timeSec) => Promise.resolve({ uri: `${uri}#t=${timeSec}` }),
  };
  return camera;
}
