import { PermissionsAndroid, Platform } from 'react-native';
import { getAudioRoute, nativeState, resetNativeState } from '../../test/fake-incall-manager';
import { createDeviceCallAudio } from './device-call-audio';

jest.mock('react-native-incall-manager', () => jest.requireActual('../../test/fake-incall-manager'));
jest.useFakeTimers();
afterEach(() => {
  jest.restoreAllMocks();
  resetNativeState();
});

it('plays no ringtone during an audio session', () => {
  const callAudio = createDeviceCallAudio();
  callAudio.startAudioSession('video');

  callAudio.playTone('ringtone');

  expect(nativeState.isRingtonePlaying).toBe(false);
});

it('keeps the session of a call when the live room under it ends its own', () => {
  const callAudio = createDeviceCallAudio();
  const endRoomSession = callAudio.startAudioSession('video');
  callAudio.startAudioSession('audio');

  endRoomSession();

  expect(nativeState.media).toBe('audio');
});

it('plays the bundled ringback tone on iOS', () => {
  createDeviceCallAudio().playTone('ringback');

  expect(nativeState.ringback).toBe('_BUNDLE_');
});

describe('muteRingtone', () => {
  it('prevents a later ringtone', () => {
    const callAudio = createDeviceCallAudio();
    callAudio.muteRingtone();

    callAudio.playTone('ringtone');

    expect(nativeState.isRingtonePlaying).toBe(false);
  });

  it('stops a ringtone that is playing', () => {
    const callAudio = createDeviceCallAudio();
    callAudio.playTone('ringtone');

    callAudio.muteRingtone();

    expect(nativeState.isRingtonePlaying).toBe(false);
  });

  it('allows a ringtone after it ends', () => {
    const callAudio = createDeviceCallAudio();
    const unmuteRingtone = callAudio.muteRingtone();
    unmuteRingtone();

    callAudio.playTone('ringtone');

    expect(nativeState.isRingtonePlaying).toBe(true);
  });
});

describe('on Android', () => {
  function startCall({ apiLevel = 31, headset = 'BLUETOOTH', promptResult = 'granted' } = {}) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => nativeState.hasBluetoothPermission);
    const showPrompt = jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async () => {
      nativeState.hasBluetoothPermission = promptResult === 'granted';
      return promptResult;
    });
    nativeState.connectedHeadsets = headset ? [headset] : [];
    const callAudio = createDeviceCallAudio();
    return { callAudio, showPrompt, endSession: callAudio.startAudioSession('video') };
  }

  it('moves a running session to a Bluetooth headset after the permission is granted', async () => {
    const { callAudio } = startCall();

    await callAudio.requestHeadsetAccess();

    expect(getAudioRoute()).toBe('BLUETOOTH');
  });

  it('keeps the ringback tone after the permission is granted', async () => {
    const { callAudio } = startCall();
    callAudio.playTone('ringback');

    await callAudio.requestHeadsetAccess();

    expect(nativeState.ringback).toBe('_DTMF_');
  });

  it('starts no session when the call ends during the prompt', async () => {
    const { callAudio, endSession } = startCall();

    const request = callAudio.requestHeadsetAccess();
    endSession();
    await request;

    expect(nativeState.media).toBeNull();
  });

  it('stays on the speaker after a refusal', async () => {
    const { callAudio } = startCall({ promptResult: 'denied' });

    await callAudio.requestHeadsetAccess();

    expect(getAudioRoute()).toBe('SPEAKER_PHONE');
  });

  it.each([
    [30, 0],
    [31, 1],
  ])('at API level %i shows %i prompts for two requests', async (apiLevel, expectedCount) => {
    const { callAudio, showPrompt } = startCall({ apiLevel, promptResult: 'denied' });

    await callAudio.requestHeadsetAccess();
    await callAudio.requestHeadsetAccess();

    expect(showPrompt).toHaveBeenCalledTimes(expectedCount);
  });

  it.each([
    ['BLUETOOTH', 'BLUETOOTH'],
    ['WIRED_HEADSET', 'WIRED_HEADSET'],
    [null, 'EARPIECE'],
  ])('with headset=%s moves from the speaker to %s', async (headset, expectedRoute) => {
    const { callAudio } = startCall({ headset });
    await callAudio.requestHeadsetAccess();
    callAudio.setSpeakerOn(true);

    callAudio.setSpeakerOn(false);

    expect(getAudioRoute()).toBe(expectedRoute);
  });
});
