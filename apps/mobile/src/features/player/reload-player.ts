import type { VideoPlayer, VideoSource } from 'expo-video';

/** Loads and plays `source` after an error. Another failure sets the status `error` again. */
export function reloadPlayer(player: VideoPlayer, source: VideoSource): void {
  player
    .replaceAsync(source)
    .then(() => player.play())
    .catch(() => undefined);
}
