import InCallManager from 'react-native-incall-manager';
import { createDeviceCallAudio } from './device-call-audio';

jest.mock('react-native-incall-manager');
jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

it('plays no ringtone during an audio session', () => {
  const callAudio = createDeviceCallAudio();
  callAudio.startAudioSession('video');

  const stopTone = callAudio.playTone('ringtone');
  stopTone();

  expect(InCallManager.startRingtone).not.toHaveBeenCalled();
});

it('keeps the session of a call when the live room under it ends its own', () => {
  const callAudio = createDeviceCallAudio();
  const endRoomSession = callAudio.startAudioSession('video');
  callAudio.startAudioSession('audio');
  jest.mocked(InCallManager.stop).mockClear();

  endRoomSession();

  expect(InCallManager.stop).not.toHaveBeenCalled();
});
