import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { enterText, pressControl, relaunchApp } from '../../../../test/app-driver';
import { openScreen } from '../../../../test/mock-server';
import { performGesture } from '../../../../test/player-driver';
import { addText, moveSlider, recordSegment, selectSpeed, stepTrimHandle } from '../../../../test/studio-driver';
import { findClipPlayer, findSoundPlayer, openCameraWithSound, readStoredDraft } from '../../../../test/studio-mocks';
import { toEditSpec } from '../../post/to-edit-spec';

async function openEditor(openCamera = () => openScreen('/create')) {
  const phone = await openCamera();
  phone.camera.nextCapture.durationSec = 10;
  await recordSegment();
  await pressControl('Done recording');
  await screen.findByRole('button', { name: 'Next' });
  return phone;
}

describe('the editor', () => {
  it('plays the next segment at its own speed when one ends', async () => {
    await openScreen('/create');
    await recordSegment();
    await selectSpeed('2x');
    await recordSegment();
    await pressControl('Done recording');
    await waitFor(() => expect(findClipPlayer().playbackRate).toBe(1));

    await act(() => findClipPlayer().emit('playToEnd'));

    expect(findClipPlayer()).toMatchObject({ playing: true, playbackRate: 2 });
  });

  it('plays both volumes as they are set', async () => {
    await openEditor(openCameraWithSound);

    await pressControl('Volume');
    await moveSlider('Original', 20);
    await moveSlider('Music', 70);

    expect([findClipPlayer().volume, findSoundPlayer().volume]).toEqual([0.2, 0.7]);
  });

  it('trims to where a handle is dragged', async () => {
    await openEditor();
    await pressControl('Trim');
    const stripWidth = Dimensions.get('window').width - 88;

    await performGesture('trim-endSec', [{ translationX: -0.3 * stripWidth }]);

    expect(await screen.findByText('7.0s selected')).toBeOnTheScreen();
  });

  it('trims a Sound together with the segments that were recorded to it', async () => {
    const phone = await openEditor(openCameraWithSound);

    await pressControl('Trim');
    await stepTrimHandle('Trim start', 'increment');

    expect(toEditSpec(await readStoredDraft(phone))).toMatchObject({ trim: { startSec: 0.5 }, soundStartSec: 0.5 });
  });

  it('cuts a long gallery clip to three minutes', async () => {
    const phone = await openScreen('/create');
    phone.mediaLibrary.setNextPick(new Uint8Array(1), { durationSec: 400 });

    await pressControl('Choose from gallery');
    await screen.findByRole('button', { name: 'Next' });

    expect(toEditSpec(await readStoredDraft(phone)).trim).toEqual({ startSec: 0, endSec: 180 });
  });

  it.each([
    [
      'drag-item',
      // The gesture activates after the finger has left the sticker.
      [
        { x: 195, translationX: 0 },
        { x: 330, translationX: 0 },
        { x: 369, translationX: 39 },
      ].map((event) => ({ ...event, y: 346, translationY: 0 })),
      { x: 0.6 },
    ],
    ['pinch-item', [1, 1, 2].map((scale) => ({ focalX: 195, focalY: 346, scale })), { scale: 2 }],
    ['rotate-item', [0, 0, 1].map((rotation) => ({ anchorX: 195, anchorY: 346, rotation })), { rotationRad: 1 }],
  ])('moves a sticker with the gesture %s', async (testId, events, expectedPlacement) => {
    const phone = await openEditor();
    await pressControl('Stickers');
    await pressControl('Add sticker: fire');
    await screen.findByLabelText('Edit sticker: fire');

    await performGesture(testId, events);

    await waitFor(async () =>
      expect((await readStoredDraft(phone)).editState.items[0].placement).toMatchObject(expectedPlacement),
    );
  });

  it('draws with the chosen colour and width', async () => {
    const phone = await openEditor();
    await pressControl('Draw');
    await pressControl('Black', 'radio');
    await moveSlider('Width', 30);

    await performGesture('draw', [{ x: 39, y: 0 }]);

    await waitFor(async () =>
      expect((await readStoredDraft(phone)).editState.strokes).toEqual([
        { color: '#000000', widthPx: 30, isEraser: false, points: [{ x: 0.1, y: 0 }] },
      ]),
    );
  });

  it('deletes a text after a tap on it', async () => {
    const phone = await openEditor();
    await addText('Hello');

    await performGesture('tap-item', Array(3).fill({ x: 195, y: 346 }));
    await pressControl('Delete text');

    expect((await readStoredDraft(phone)).editState.items).toEqual([]);
  });

  it('undoes a text and its opacity in one step', async () => {
    await openEditor();
    await addText('Hello', 50);

    await pressControl('Undo');

    expect(screen.queryByLabelText('Edit text: Hello')).toBeNull();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('redoes an edit that was undone', async () => {
    await openEditor();
    await pressControl('Effects');
    await pressControl('Shake', 'radio');
    await pressControl('Undo');

    await pressControl('Redo');

    expect(screen.getByRole('radio', { name: 'Shake' })).toBeChecked();
  });

  it('reopens a draft with its segments, edits and caption after a relaunch', async () => {
    const phone = await openEditor();
    await addText('Hello');
    await pressControl('Next');
    await enterText('Caption', 'Half a sent');

    await relaunchApp(phone, '/drafts');
    await pressControl('Edit');

    expect(await screen.findByLabelText('Edit text: Hello')).toBeOnTheScreen();
    await pressControl('Next');
    expect(await screen.findByLabelText('Caption')).toHaveDisplayValue('Half a sent');
    await pressControl('Back');
    await pressControl('Back');
    expect(await screen.findByLabelText('1 clip, 0:10 of 1:00')).toBeOnTheScreen();
  });

  it("starts the caption with the route's hashtag", async () => {
    await openEditor(openCameraWithSound);

    await pressControl('Next');

    expect(await screen.findByLabelText('Caption')).toHaveDisplayValue('#dance ');
  });
});
