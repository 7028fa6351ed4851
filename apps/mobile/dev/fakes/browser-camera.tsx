import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import type { Camera } from '../../src/dependencies/camera';
import type { CameraPreviewProps, CameraSession } from '../../src/dependencies/DeviceCameraPreview';
import type { PickedMedia } from '../../src/dependencies/media-library';
import { createFakeCamera } from './fake-camera';
import type { FakeFileSystem } from './fake-file-system';

const STREAM_CONSTRAINTS = { audio: true, video: { width: 360, height: 640 } };

function captureFrame(video: HTMLVideoElement): Promise<Blob> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

async function createThumbnail(uri: string, timeSec: number): Promise<{ uri: string }> {
  const video = document.createElement('video');
  await new Promise((onloadeddata, onerror) => Object.assign(video, { onloadeddata, onerror, src: uri }));
  await new Promise((onseeked) => Object.assign(video, { onseeked, currentTime: timeSec }));
  return { uri: URL.createObjectURL(await captureFrame(video)) };
}

function createSession(video: HTMLVideoElement, fileSystem: FakeFileSystem): CameraSession {
  const recorder = new MediaRecorder(video.srcObject as MediaStream, { mimeType: 'video/mp4' });

  async function saveCapture(type: PickedMedia['type'], blob: Blob, durationSec: number): Promise<PickedMedia> {
    const uri = fileSystem.addCacheFile(new Uint8Array(await blob.arrayBuffer()));
    return { type, uri, width: video.videoWidth, height: video.videoHeight, durationSec };
  }

  return {
    recordVideo: async () => {
      const startedAtMs = performance.now();
      recorder.start();
      const { data } = await new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
      return saveCapture('video', data, (performance.now() - startedAtMs) / 1000);
    },
    stopRecording: () => recorder.stop(),
    takePhoto: async () => saveCapture('image', await captureFrame(video), 0),
  };
}

/** The computer's webcam. In a browser, expo-camera cannot record and expo-video creates no thumbnails. */
export function createBrowserCamera(fileSystem: FakeFileSystem): Camera {
  function Preview({ onReady, onError }: CameraPreviewProps): ReactNode {
    const videoRef = useRef<HTMLVideoElement>(null);
    const reportError = useEffectEvent(onError);
    useEffect(() => {
      const streamPromise = navigator.mediaDevices.getUserMedia(STREAM_CONSTRAINTS).catch(() => reportError());
      void streamPromise.then((stream) => {
        if (stream && videoRef.current) videoRef.current.srcObject = stream;
      });
      return () => void streamPromise.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    }, []);
    return (
      <video
        ref={videoRef}
        autoPlay
        muted
        onLoadedData={({ currentTarget }) => onReady(createSession(currentTarget, fileSystem))}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      />
    );
  }

  return { ...createFakeCamera({ fileSystem }), Preview, createThumbnail };
}
