import { RING_TIMEOUT_MS } from '@short-video/contract/calls';
import { Platform, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { requestBluetoothPermission } from './bluetooth-permission';
import type { Rooms } from './rooms';

const RING_VIBRATION_PATTERN_MS = [0, 800, 1200, 800, 1200, 800];

type CallAudio = Pick<
  Rooms,
  'startAudioSession' | 'requestHeadsetAccess' | 'setSpeakerOn' | 'playTone' | 'muteRingtone'
>;

function startRingback(): void {
  // iOS has no tone generator, and would play a ringtone. `_BUNDLE_` is assets/incallmanager_ringback.mp3.
  InCallManager.startRingback(Platform.OS === 'ios' ? '_BUNDLE_' : '_DTMF_');
}

function setSpeakerOn(isOn: boolean): void {
  InCallManager.setForceSpeakerphoneOn(isOn);
  if (isOn || Platform.OS !== 'android') return;
  // On Android, `false` selects the earpiece even with a headset. A route that is not connected is ignored.
  void InCallManager.chooseAudioRoute('WIRED_HEADSET');
  void InCallManager.chooseAudioRoute('BLUETOOTH');
}

export function createDeviceCallAudio(): CallAudio {
  // InCallManager has one session. A call that opens over a live room starts before the room has stopped.
  let sessionCount = 0;
  let sessionMedia: 'audio' | 'video' = 'audio';
  let muteCount = 0;
  let isRingbackPlaying = false;
  let hasRequestedHeadsetAccess = false;

  return {
    startAudioSession: (media) => {
      // On iOS, stopping a ringtone later would deactivate the session, and a running session ignores `media`.
      InCallManager.stopRingtone();
      if (sessionCount > 0) InCallManager.stop();
      sessionCount += 1;
      sessionMedia = media;
      InCallManager.start({ media });
      return () => {
        sessionCount -= 1;
        if (sessionCount === 0) InCallManager.stop();
      };
    },
    requestHeadsetAccess: async () => {
      // Android reports the prompt as the background, which restarts the capture of a live stream.
      if (hasRequestedHeadsetAccess) return;
      hasRequestedHeadsetAccess = true;
      const isNewlyGranted = await requestBluetoothPermission();
      if (!isNewlyGranted || sessionCount === 0) return;

      // InCallManager reads the permission only when a session starts. `stop` also ends the ringback tone.
      InCallManager.stop();
      InCallManager.start({ media: sessionMedia });
      if (isRingbackPlaying) startRingback();
    },
    setSpeakerOn,
    playTone: (tone) => {
      if (tone === 'ringback') {
        isRingbackPlaying = true;
        startRingback();
        return () => {
          isRingbackPlaying = false;
          InCallManager.stopRingback();
        };
      }
      // On iOS, a ringtone replaces the session's category, which ends the microphone of a live stream or a recording.
      if (sessionCount > 0 || muteCount > 0) {
        Vibration.vibrate(RING_VIBRATION_PATTERN_MS);
        return () => Vibration.cancel();
      }
      InCallManager.startRingtone('_DEFAULT_', RING_VIBRATION_PATTERN_MS, 'default', RING_TIMEOUT_MS / 1000);
      return () => InCallManager.stopRingtone();
    },
    muteRingtone: () => {
      InCallManager.stopRingtone();
      muteCount += 1;
      return () => {
        muteCount -= 1;
      };
    },
  };
}
