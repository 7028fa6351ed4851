import { RING_TIMEOUT_MS } from '@short-video/contract/calls';
import { Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { Rooms } from './rooms';

const RING_VIBRATION_PATTERN_MS = [0, 800, 1200, 800, 1200, 800];

export function createDeviceCallAudio(): Pick<Rooms, 'startAudioSession' | 'setSpeakerOn' | 'playTone'> {
  // InCallManager has one session. A call that opens over a live room starts before the room has stopped.
  let sessionCount = 0;
  return {
    startAudioSession: (media) => {
      // On iOS, stopping a ringtone later would deactivate the session, and a running session ignores `media`.
      InCallManager.stopRingtone();
      if (sessionCount > 0) InCallManager.stop();
      sessionCount += 1;
      InCallManager.start({ media });
      return () => {
        sessionCount -= 1;
        if (sessionCount === 0) InCallManager.stop();
      };
    },
    setSpeakerOn: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn),
    playTone: (tone) => {
      if (tone === 'ringback') {
        InCallManager.startRingback('_DTMF_');
        return () => InCallManager.stopRingback();
      }
      // On iOS, a ringtone replaces the session's category, which would end the microphone of a live stream.
      if (sessionCount > 0) {
        Vibration.vibrate(RING_VIBRATION_PATTERN_MS);
        return () => Vibration.cancel();
      }
      InCallManager.startRingtone('_DEFAULT_', RING_VIBRATION_PATTERN_MS, 'default', RING_TIMEOUT_MS / 1000);
      return () => InCallManager.stopRingtone();
    },
  };
}
