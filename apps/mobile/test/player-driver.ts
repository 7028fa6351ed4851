import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { VIEW_LAYOUT } from './app-driver';

export const fakeExpoVideo = jest.requireMock('expo-video');

export function listPlayers() {
  return [...fakeExpoVideo.livePlayers];
}

export function listPlayingUris() {
  return listPlayers().flatMap((player) => (player.playing ? player.uri : []));
}

/** Returns the player once `video` is the only one that plays. */
export async function waitForPlayback(video: { mediaUrl: string | null }) {
  await waitFor(() => expect(listPlayingUris()).toEqual([video.mediaUrl]));
  await screen.findByRole('button', { name: 'Pause video' });
  return listPlayers().find((player) => player.playing);
}

export async function swipeToIndex(index: number) {
  const { width, height } = VIEW_LAYOUT;
  await fireEvent.scroll(await screen.findByLabelText('Video feed'), {
    nativeEvent: {
      contentOffset: { x: 0, y: index * height },
      contentSize: { width, height: 1000 * height },
      layoutMeasurement: { width, height },
    },
  });
}

export function performGesture(testId: string, events = [{ x: 100, y: 300 }]) {
  return act(() => fireGestureHandler(getByGestureTestId(testId), events));
}
