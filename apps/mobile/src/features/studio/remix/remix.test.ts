import { videoRoutes } from '@short-video/contract/videos';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp, pressAlertButton, pressControl, relaunchApp } from '../../../../test/app-driver';
import { buildVideo } from '../../../../test/builders';
import { createMockedPhone, mockError, mockRoute, openScreen } from '../../../../test/mock-server';
import { moveSlider, recordSegment, selectSpeed, stepTrimHandle } from '../../../../test/studio-driver';
import { findClipPlayer, findPlayerByUri, readStoredDraft } from '../../../../test/studio-mocks';
import { toEditSpec } from '../../post/to-edit-spec';

const SOURCE_URI = 'cache:///source.mp4';

const findSourcePlayer = () => findPlayerByUri(SOURCE_URI);

/** The source lasts 10 s. */
async function openShareSheet(source = buildVideo()) {
  mockRoute(videoRoutes.getVideo, () => source);
  const phone = await createMockedPhone();
  jest.spyOn(phone.fileSystem, 'downloadCacheFile').mockResolvedValue(SOURCE_URI);
  phone.camera.nextCapture.durationSec = 4;
  await launchApp(phone, `/sheets/share?videoId=${source.id}`);
  await screen.findByRole('button', { name: 'Copy link' });
  return phone;
}

async function startRemix(label: 'Duet' | 'Stitch') {
  const phone = await openShareSheet();
  await pressControl(label);
  return phone;
}

async function recordAndOpenEditor() {
  await recordSegment();
  await pressControl('Done recording');
  await screen.findByRole('button', { name: 'Trim' });
}

it.each([
  { fields: { duetOn: false }, labels: ['Stitch'] },
  { fields: { stitchOn: false }, labels: ['Duet'] },
  { fields: { audience: 'followers' }, labels: [] },
])('offers $labels in the share sheet of a video with $fields', async ({ fields, labels }) => {
  await openShareSheet(buildVideo(fields));

  expect(['Duet', 'Stitch'].filter((name) => screen.queryByRole('button', { name }))).toEqual(labels);
});

describe('a duet', () => {
  it('is limited to the duration of its source', async () => {
    await startRemix('Duet');

    expect(await screen.findByLabelText('0 clips, 0:00 of 0:10')).toBeOnTheScreen();
  });

  it('plays the source at the inverse of the speed factor during a recording', async () => {
    await startRemix('Duet');

    await selectSpeed('2x');
    await pressControl('Record');

    await waitFor(() => expect(findSourcePlayer()).toMatchObject({ playing: true, playbackRate: 0.5 }));
  });

  it('pauses the source at the end of the last segment', async () => {
    await startRemix('Duet');

    await recordSegment();

    expect(findSourcePlayer()).toMatchObject({ playing: false, currentTime: 4 });
  });

  it('previews the source and the segment from the start of the trim', async () => {
    await startRemix('Duet');
    await recordAndOpenEditor();

    await pressControl('Trim');
    await stepTrimHandle('Trim start', 'increment');

    expect([findSourcePlayer(), findClipPlayer()]).toMatchObject(Array(2).fill({ playing: true, currentTime: 0.5 }));
  });

  it('previews the volume of the source', async () => {
    await startRemix('Duet');
    await recordAndOpenEditor();

    await pressControl('Volume');
    await moveSlider('Theirs', 30);

    expect([findSourcePlayer().volume, findClipPlayer().volume]).toEqual([0.3, 1]);
  });

  it('says that a reopened draft has lost its source', async () => {
    const phone = await startRemix('Duet');
    await recordSegment();
    mockError(videoRoutes.getVideo, 'not_found');

    await relaunchApp(phone, `/editor/${(await readStoredDraft(phone)).id}`);

    expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
  });
});

describe('a stitch', () => {
  it('moves the start of a 5 s range together with its end', async () => {
    const phone = await startRemix('Stitch');

    await stepTrimHandle('Trim end', 'increment');
    await pressControl('Next');
    await recordSegment();

    expect(toEditSpec(await readStoredDraft(phone)).remix).toMatchObject({
      type: 'stitch',
      sourceTrim: { startSec: 0.5, endSec: 5.5 },
    });
  });

  it('previews the range of the source and then the segment', async () => {
    await startRemix('Stitch');
    await pressControl('Next');
    await recordAndOpenEditor();

    await act(() => findSourcePlayer().emit('timeUpdate', { currentTime: 5 }));

    expect([findSourcePlayer().playing, findClipPlayer().playing]).toEqual([false, true]);
  });
});

describe('a published remix', () => {
  it('opens its source from the credit', async () => {
    const source = buildVideo({ caption: 'The original' });
    const duet = buildVideo({
      remix: { type: 'duet', source: { id: source.id, authorId: source.authorId, authorHandle: 'maya' } },
    });
    mockRoute(videoRoutes.getVideo, ({ params }) => (params.id === source.id ? source : duet));
    await openScreen(`/videos/${duet.id}`);

    await pressControl('Duet with @maya', 'link');

    expect(await screen.findByText('The original')).toBeOnTheScreen();
  });

  it('can be deleted while its source is unavailable', async () => {
    const duet = buildVideo({ mediaUrl: null, coverUrl: null, remix: { type: 'duet', source: null } });
    mockRoute(videoRoutes.getVideo, () => duet);
    const deleteVideo = mockRoute(videoRoutes.deleteVideo);
    await openScreen(`/videos/${duet.id}`);

    await pressControl('Delete video');
    await pressAlertButton('Delete');

    await waitFor(() => expect(deleteVideo).toHaveBeenCalledTimes(1));
  });
});
