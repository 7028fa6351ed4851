import { createVideoPlayer, type VideoPlayer } from 'expo-video';

/** Loads a local file into a temporary player, and calls `read` once its metadata is known. */
export async function readVideoFile<Result>(
  uri: string,
  read: (player: VideoPlayer, durationSec: number) => Result | Promise<Result>,
): Promise<Result> {
  const player = createVideoPlayer(null);
  try {
    const durationSec = await new Promise<number>((resolve, reject) => {
      player.addListener('sourceLoad', ({ videoSource, duration }) => {
        if (videoSource) resolve(duration);
      });
      player.addListener('statusChange', ({ error }) => {
        if (error) reject(new Error(`cannot load uri=${uri}: ${error.message}`));
      });
      player.replaceAsync(uri).catch(reject);
    });
    return await read(player, durationSec);
  } finally {
    player.release();
  }
}
