import { discoveryRoutes } from '@short-video/contract/discovery';
import { soundRoutes } from '@short-video/contract/sounds';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { enterText, pressAlertButton, pressControl, setAppState } from '../../../test/app-driver';
import { buildSound } from '../../../test/discovery-builders';
import { mockError, mockList, mockRoute, openScreen } from '../../../test/mock-server';
import { pickSound } from './pick-sound';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ canceled: false, assets: [{ name: 'Night drive.mp3', uri: 'file:///track.mp3' }] }),
}));

const [sound, otherSound] = [buildSound(), buildSound({ title: 'Night drive' })];

function listPlayingUris(phone) {
  return phone.audio.players.flatMap((player) => (player.isPlaying ? player.uri : []));
}

beforeEach(() => {
  mockList(discoveryRoutes.listTrendingSounds, [sound, otherSound]);
  mockRoute(soundRoutes.getSound, () => sound);
  mockList(soundRoutes.listSoundVideos, []);
  mockList(soundRoutes.listMyTracks, []);
});

describe('the sound picker', () => {
  async function openPicker() {
    const phone = await openScreen('/sounds/mine');
    await screen.findByText('No tracks yet');
    const onPick = jest.fn();
    await act(() => void pickSound().then(onPick));
    return { phone, onPick };
  }

  it('returns a Sound that the user finds by search', async () => {
    const foundSound = buildSound({ title: 'First Light' });
    mockList(discoveryRoutes.searchSounds, [foundSound]);
    const { onPick } = await openPicker();

    await enterText('Search sounds', 'first');
    await pressControl('Use First Light');

    expect(onPick.mock.lastCall[0].id).toBe(foundSound.id);
  });

  it('returns null when it is closed', async () => {
    const { onPick } = await openPicker();

    await pressControl('Back');

    await waitFor(() => expect(onPick).toHaveBeenCalledWith(null));
  });

  it('previews one Sound at a time', async () => {
    const { phone } = await openPicker();

    await pressControl('Play: Window Seat');
    await pressControl('Play: Night drive');

    expect(listPlayingUris(phone)).toEqual([otherSound.audioUrl]);
  });
});

describe('the Sound page', () => {
  it('opens the Studio with the Sound', async () => {
    await openScreen(`/sounds/${sound.id}`);
    const pushRoute = jest.spyOn(router, 'push').mockImplementationOnce(() => undefined);

    await pressControl('Use this sound');

    expect(pushRoute).toHaveBeenLastCalledWith({ pathname: '/create', params: { soundId: sound.id } });
  });

  it('releases its player in the background', async () => {
    const phone = await openScreen(`/sounds/${sound.id}`);
    await pressControl('Play sound');

    await setAppState('background');

    expect(phone.audio.players).toMatchObject([{ isReleased: true }]);
  });

  it('says that a withdrawn Sound is unavailable', async () => {
    mockError(soundRoutes.getSound, 'not_found');

    await openScreen(`/sounds/${sound.id}`);

    expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
  });

  it('lets the owner delete a track', async () => {
    const deleteTrack = mockRoute(soundRoutes.deleteTrack);
    await openScreen(`/sounds/${sound.id}`, sound.owner);

    await pressControl('Sound options');
    await pressControl('Delete track');
    await pressAlertButton('Delete');

    await waitFor(() => expect(deleteTrack).toHaveBeenCalledTimes(1));
  });
});

describe('uploading a track', () => {
  async function chooseFile() {
    const phone = await openScreen('/sounds/mine');
    jest.spyOn(phone.fileSystem, 'openUploadSource').mockReturnValue({ byteCount: 1 });
    jest.spyOn(phone.api, 'uploadFile').mockResolvedValue();
    await pressControl('Upload a track');
    await pressControl('Choose an audio file');
  }

  it('lists the track under the name of its file', async () => {
    mockRoute(soundRoutes.createTrack, ({ body }) => {
      mockList(soundRoutes.listMyTracks, [buildSound(body)]);
      return buildSound(body);
    });
    await chooseFile();

    await pressControl('Upload');

    expect(await screen.findByRole('button', { name: 'Sound: Night drive' })).toBeOnTheScreen();
  });

  it('explains a file that is not audio', async () => {
    mockError(soundRoutes.createTrack, 'format_unsupported');
    await chooseFile();

    await pressControl('Upload');

    expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t an audio file/);
  });
});
