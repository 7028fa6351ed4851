import { MAX_VOICE_DURATION_SEC } from '@short-video/contract/messaging';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';
import { showPermissionAlert } from '../../ui/confirm-action';
import { playHaptic } from '../../ui/haptics';
import { showToast } from '../../ui/Toast';
import { useCallState } from '../calls/call-state';
import { useMutedRingtone } from '../rooms/use-room-audio';
import { type CaptureProgress, startVoiceCapture, type StopCapture, type VoiceClip } from './voice-capture';

/** A shorter recording was a tap, not a hold. */
const MIN_VOICE_DURATION_SEC = 0.5;

export interface VoiceRecorder {
  /** null while nothing is being recorded. */
  progress: CaptureProgress | null;
  startRecording: () => void;
  sendRecording: () => void;
  cancelRecording: () => void;
}

function showRecordingError(): null {
  showToast('Couldn’t record. Another app may be using the microphone.');
  return null;
}

export function useVoiceRecorder(onRecorded: (clip: VoiceClip) => void): VoiceRecorder {
  const { audio } = useDependencies();
  const { isInCall } = useCallState();
  const isVisible = useIsScreenVisible();
  const [progress, setProgress] = useState<CaptureProgress | null>(null);
  // A promise, because the finger can lift before the microphone has started.
  const captureRef = useRef<Promise<StopCapture | null> | null>(null);
  useMutedRingtone(progress !== null);

  async function stopRecording(): Promise<VoiceClip | null> {
    const capture = captureRef.current;
    captureRef.current = null;
    setProgress(null);
    const stopCapture = await capture;
    return stopCapture ? stopCapture().catch(showRecordingError) : null;
  }

  async function sendRecording(): Promise<void> {
    const clip = await stopRecording();
    if (!clip) return;
    if (clip.durationSec < MIN_VOICE_DURATION_SEC) showToast('Hold to record, and let go to send');
    else onRecorded(clip);
  }

  async function startCapture(): Promise<StopCapture | null> {
    const stopCapture = await startVoiceCapture(audio, (newProgress) => {
      if (newProgress.durationSec < MAX_VOICE_DURATION_SEC) setProgress(newProgress);
      else void sendRecording();
    });
    if (!stopCapture) showPermissionAlert('Allow the microphone', 'Voice messages need access to your microphone.');
    return stopCapture;
  }

  function startRecording(): void {
    if (captureRef.current) return;
    // On iOS, the recorder would replace the call's audio session.
    if (isInCall) return showToast('End your call to record a voice message.');
    playHaptic();
    setProgress({ durationSec: 0, levels: [] });
    captureRef.current = startCapture().catch(showRecordingError);
    void captureRef.current.then((stopCapture) => (stopCapture ? null : stopRecording()));
  }

  const releaseMicrophone = useEffectEvent(stopRecording);
  useEffect(() => () => void releaseMicrophone(), [isVisible]);

  return {
    progress,
    startRecording,
    sendRecording: () => void sendRecording(),
    cancelRecording: () => void stopRecording(),
  };
}
