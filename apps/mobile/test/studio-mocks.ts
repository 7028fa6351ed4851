import { randomUUID } from 'node:crypto';
import { soundRoutes } from '@short-video/contract/sounds';
import { screen } from '@testing-library/react-native';
import { createVideoPlayer } from 'expo-video';
import { buildUser } from './builders';
import { mockRoute, openScreen, SERVER_URL } from './mock-server';

const AUDIO_URL = `${SERVER_URL}/anthem.m4a`;

const playSpy = jest.spyOn(Object.getPrototypeOf(createVideoPlayer(null)), 'play');
beforeEach(() => playSpy.mockClear());
export const findPlayerByUri = (uri: string) => playSpy.mock.contexts.findLast(({ source }) => source?.uri === uri);
export const findSoundPlayer = () => findPlayerByUri(AUDIO_URL);
export const findClipPlayer = () => playSpy.mock.contexts.findLast(({ source }) => source?.uri.startsWith('file:'));

export async function readStoredDraft(phone) {
  const [row] = await phone.database.getAllAsync('select json from drafts', []);
  return JSON.parse(row.json);
}

export async function openCameraWithSound() {
  const owner = buildUser();
  const sound = { id: randomUUID(), title: 'Anthem', ownerId: owner.id, owner, audioUrl: AUDIO_URL, durationSec: 30 };
  mockRoute(soundRoutes.getSound, () => ({ ...sound, sourceVideoId: null, coverUrl: null, useCount: 0 }));
  const phone = await openScreen(`/create?soundId=${sound.id}&hashtag=dance`);
  await screen.findByText('Anthem');
  return phone;
}
