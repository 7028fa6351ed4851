import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchApp, pressAlertButton, pressControl, setAppState } from '../../../../test/app-driver';
import { createMockedPhone, openScreen } from '../../../../test/mock-server';
import { performGesture } from '../../../../test/player-driver';
import { recordSegment, selectSpeed } from '../../../../test/studio-driver';
import { findSoundPlayer, openCameraWithSound, readStoredDraft } from '../../../../test/studio-mocks';

describe('the camera', () => {
  it('counts each segment after its own speed factor, beside a gallery clip', async () => {
    const phone = await openScreen('/create');
    phone.camera.nextCapture.durationSec = 6;
    phone.mediaLibrary.setNextPick(new Uint8Array(1), { durationSec: 5 });

    await selectSpeed('3x');
    await recordSegment();
    await pressControl('Choose from gallery');

    expect(await screen.findByLabelText('2 clips, 0:07 of 1:00')).toBeOnTheScreen();
  });

  it('records while the button is held', async () => {
    await openScreen('/create');

    await fireEvent(await screen.findByRole('button', { name: 'Record', disabled: false }), 'longPress');
    await fireEvent(await screen.findByRole('button', { name: 'Stop recording' }), 'pressOut');

    expect(await screen.findByLabelText(/^1 clip,/)).toBeOnTheScreen();
  });

  it('shows the countdown of the timer', async () => {
    await openScreen('/create');

    for (const name of ['Timer', 'Timer', 'Record']) await pressControl(name);

    expect(await screen.findByRole('timer')).toHaveTextContent(/^\d+$/);
  });

  it('deletes the last segment and its file', async () => {
    const phone = await openScreen('/create');
    await recordSegment();
    const firstPaths = phone.fileSystem.listPaths();
    await recordSegment();

    await pressControl('Delete last clip');
    await pressAlertButton('Delete');

    await waitFor(() => expect(phone.fileSystem.listPaths()).toEqual(firstPaths));
  });

  it('passes the torch and the pinch zoom to the device', async () => {
    const phone = await openScreen('/create');

    await pressControl('Torch');
    await performGesture('zoom', [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);

    await waitFor(() => expect(phone.camera.previewProps).toMatchObject({ isTorchOn: true, zoom: 0.2 }));
  });

  it('keeps the segment and starts a new one when it flips during a recording', async () => {
    const phone = await openScreen('/create');
    await pressControl('Record');
    await screen.findByRole('button', { name: 'Stop recording' });

    await pressControl('Flip');

    expect(await screen.findByLabelText(/^1 clip,/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
    expect(phone.camera.previewProps.facing).toBe('front');
  });

  it('keeps a recording that a phone call ends', async () => {
    const phone = await openScreen('/create');
    await pressControl('Record');

    await act(() => phone.camera.endRecording());

    expect(await screen.findByLabelText(/^1 clip,/)).toBeOnTheScreen();
  });

  it('keeps the recording, then releases the device, when the app goes to the background', async () => {
    const phone = await openScreen('/create');
    await pressControl('Record');

    await setAppState('background');

    await waitFor(() => expect(phone.camera.previewProps).toBeNull());
    expect((await readStoredDraft(phone)).segments).toHaveLength(1);
  });

  it('keeps the earlier segments when a recording fails on a full disk', async () => {
    const phone = await openScreen('/create');
    await recordSegment();
    phone.camera.recordingOutcome = 'reject';

    await recordSegment();

    expect(await screen.findByText(/That clip couldn’t be saved/)).toBeOnTheScreen();
    expect((await readStoredDraft(phone)).segments).toHaveLength(1);
  });

  it.each([
    ['hasCamera', 'Camera access is off'],
    ['hasMicrophone', 'Microphone access is off'],
  ])('explains %s=false and opens the system settings', async (permission, title) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();
    const phone = await createMockedPhone();
    phone.camera.permissions[permission] = false;
    await launchApp(phone, '/create');

    await pressControl('Open settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('continues the Sound after the last segment, at the inverse of the speed factor', async () => {
    await openCameraWithSound();
    await recordSegment();

    await selectSpeed('0.3x');
    await pressControl('Record');

    await waitFor(() => expect(findSoundPlayer().playing).toBe(true));
    expect(findSoundPlayer()).toMatchObject({ currentTime: 1, playbackRate: 1 / 0.3 });
  });
});
