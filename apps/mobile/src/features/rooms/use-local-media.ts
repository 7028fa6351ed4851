import type { RtcStream } from '@short-video/client/rooms/webrtc';
import type { MediaState } from '@short-video/contract/rooms';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import type { CameraFacing, Capture } from '../../dependencies/rooms';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';
import { showToast } from '../../ui/Toast';

export interface LocalMedia extends MediaState {
  /** null until the capture has started. */
  stream: RtcStream | null;
  failure: 'refused' | 'unavailable' | null;
  isMirrored: boolean;
  toggleMicrophone: () => void;
  toggleCamera: () => void;
  flipCamera: () => void;
  retryCapture: () => void;
}

/** Disabling the video track also turns the camera off. */
function enableTracks(stream: RtcStream, { isMicrophoneOn, isCameraOn }: MediaState): void {
  for (const track of stream.getTracks()) track.enabled = track.kind === 'audio' ? isMicrophoneOn : isCameraOn;
}

/** Holds the microphone, and the camera if `hasVideo`, while `isEnabled`. The camera is off while the screen is hidden. */
export function useLocalMedia({ isEnabled, hasVideo }: { isEnabled: boolean; hasVideo: boolean }): LocalMedia {
  const { rooms } = useDependencies();
  const [capture, setCapture] = useState<Capture | null>(null);
  const [failure, setFailure] = useState<LocalMedia['failure']>(null);
  const [facing, setFacing] = useState<CameraFacing>('user');
  const [isMicrophoneOn, setIsMicrophoneOn] = useState(true);
  const [isCameraSelected, setIsCameraSelected] = useState(true);
  const isCameraOn = useIsScreenVisible() && hasVideo && isCameraSelected;

  // A failure holds until `retryCapture`. Android reports its permission prompt as the background, so
  // asking again on each return to the foreground would never end.
  const shouldCapture = isEnabled && failure === null;
  const startCapture = useEffectEvent(() => rooms.startCapture({ hasVideo, facing }));
  useEffect(() => {
    if (!shouldCapture) return;
    let isCancelled = false;
    let startedCapture: Capture | null = null;
    startCapture().then(
      (result) => {
        if (!result) return setFailure('refused');
        if (isCancelled) return result.release();
        startedCapture = result;
        setCapture(result);
        // Android shows one permission prompt at a time, so this one follows those of the capture.
        void rooms.requestHeadsetAccess();
      },
      () => setFailure('unavailable'),
    );
    return () => {
      isCancelled = true;
      startedCapture?.release();
      setCapture(null);
    };
  }, [rooms, shouldCapture]);

  useEffect(() => {
    if (capture) enableTracks(capture.stream, { isMicrophoneOn, isCameraOn });
  }, [capture, isMicrophoneOn, isCameraOn]);

  return {
    stream: shouldCapture && capture ? capture.stream : null,
    failure,
    isMicrophoneOn,
    isCameraOn,
    isMirrored: facing === 'user',
    toggleMicrophone: () => setIsMicrophoneOn(!isMicrophoneOn),
    toggleCamera: () => setIsCameraSelected(!isCameraSelected),
    flipCamera: () => {
      const newFacing = facing === 'user' ? 'environment' : 'user';
      capture?.setFacing(newFacing).then(
        () => setFacing(newFacing),
        () => showToast('Couldn’t switch cameras.'),
      );
    },
    retryCapture: () => setFailure(null),
  };
}
