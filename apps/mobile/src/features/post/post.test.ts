import { videoRoutes } from '@short-video/contract/videos';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { enterText, pressAlertButton, pressControl, relaunchApp } from '../../../test/app-driver';
import { buildUser, buildVideo } from '../../../test/builders';
import { mockRoute, openScreen } from '../../../test/mock-server';
import { importClip } from '../../../test/post-driver';

async function openPostScreen(caption: string, user = buildUser()) {
  const phone = await openScreen('/', user);
  await importClip(phone, new Uint8Array(10), caption);
  return phone;
}

describe('a draft', () => {
  it('keeps its clip and caption when the app is killed during typing', async () => {
    const phone = await openPostScreen('Half a sent');

    await relaunchApp(phone, '/drafts');

    expect(await screen.findByText('Half a sent')).toBeOnTheScreen();
    expect(phone.fileSystem.listPaths()).toHaveLength(1);
  });

  it('is listed with the frame of its cover', async () => {
    const phone = await openPostScreen('Draft');
    await fireEvent(screen.getByLabelText('Cover frame'), 'slidingComplete', 0.5);

    await relaunchApp(phone, '/drafts');

    const clipUri = phone.fileSystem.getUri(phone.fileSystem.listPaths()[0]);
    await waitFor(() => expect(screen.getByTestId('thumbnail')).toHaveProp('source', [{ uri: `${clipUri}#t=0.5` }]));
  });

  it('loses its files when it is deleted', async () => {
    const phone = await openPostScreen('Draft');
    await relaunchApp(phone, '/drafts');

    await pressControl('Delete draft');
    await pressAlertButton('Delete');

    await waitFor(() => expect(phone.fileSystem.listPaths()).toEqual([]));
  });
});

describe('the Post screen', () => {
  it('completes a hashtag from a suggestion', async () => {
    mockRoute(videoRoutes.suggestHashtags, () => ({ items: [{ name: 'sunset', videoCount: 3 }] }));
    await openPostScreen('Look #sun');

    await pressControl('#sunset');

    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Look #sunset ');
  });

  it('does not post a caption past the limit', async () => {
    await openPostScreen('a'.repeat(2201));

    expect(screen.getByText('Use 2200 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
  });

  it.each(['Add location', 'Allow Duet', 'Allow Stitch'])('offers a teen no switch "%s"', async (label) => {
    await openPostScreen('', buildUser({ ageBand: 'teen' }));

    expect(screen.queryByLabelText(label)).toBeNull();
  });
});

describe('a published post', () => {
  async function openOwnVideoMenu() {
    const author = buildUser();
    const video = buildVideo({ author, caption: 'Before' });
    mockRoute(videoRoutes.getVideo, () => video);
    const updateVideo = mockRoute(videoRoutes.updateVideo, ({ body }) => ({ ...video, ...body }));
    await openScreen(`/videos/${video.id}`, author);
    await pressControl('More');
    return { updateVideo };
  }

  it('shows its new caption after an edit', async () => {
    await openOwnVideoMenu();
    await pressControl('Edit post');

    await enterText('Caption', 'After');
    await pressControl('Save changes');

    expect(await screen.findByText('After')).toBeOnTheScreen();
  });

  it('turns stitches off in an edit', async () => {
    const { updateVideo } = await openOwnVideoMenu();
    await pressControl('Edit post');

    await fireEvent(await screen.findByLabelText('Allow Stitch'), 'valueChange', false);
    await pressControl('Save changes');

    await waitFor(() => expect(updateVideo.mock.lastCall?.[0].body).toEqual({ stitchOn: false }));
  });

  it('asks before an edit is discarded', async () => {
    await openOwnVideoMenu();
    await pressControl('Edit post');
    await enterText('Caption', 'After');

    await pressControl('Back');

    await waitFor(() => expect(jest.mocked(Alert.alert).mock.lastCall?.[0]).toBe('Discard your changes?'));
  });

  it('is deleted after confirmation', async () => {
    const deleteVideo = mockRoute(videoRoutes.deleteVideo);
    await openOwnVideoMenu();

    await pressControl('Delete');
    await pressAlertButton('Delete');

    await waitFor(() => expect(deleteVideo).toHaveBeenCalledTimes(1));
  });
});
