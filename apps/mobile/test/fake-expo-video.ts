/** expo-video with its own Jest mock, plus a list of the players that exist and the errors of the native players. */
const expoVideo = jest.requireActual('expo-video');

const NATIVE_MEMBER_NAMES = ['play', 'pause', 'replaceAsync', 'seekBy', 'currentTime', 'status'];

const livePlayers = new Set();

function releasePlayer(player) {
  livePlayers.delete(player);
  player.playing = false;
  for (const name of NATIVE_MEMBER_NAMES) {
    const throwReleasedError = () => {
      throw new Error(`member=${name} of the player of uri=${player.uri} was used after release()`);
    };
    Object.defineProperty(player, name, { get: throwReleasedError, set: throwReleasedError, enumerable: false });
  }
}

function trackPlayer(player) {
  const replaceAsync = player.replaceAsync.bind(player);
  livePlayers.add(player);
  return Object.assign(player, {
    uri: player.source?.uri,
    release: () => releasePlayer(player),
    replaceAsync: async (newSource) => {
      await fakeExpoVideo.loadingPromise;
      if (!livePlayers.has(player)) return;
      player.uri = newSource?.uri ?? newSource;
      await replaceAsync(newSource);
    },
  });
}

const fakeExpoVideo = {
  ...expoVideo,
  createVideoPlayer: (source) => trackPlayer(expoVideo.createVideoPlayer(source)),
  useVideoPlayer: (source, setUpPlayer) =>
    expoVideo.useVideoPlayer(source, (player) => {
      trackPlayer(player);
      setUpPlayer?.(player);
    }),
  livePlayers,
  /** A source loads when this resolves. */
  loadingPromise: Promise.resolve(),
};

module.exports = fakeExpoVideo;
