/** expo-video with its own Jest mock, plus a list of the players that exist. */
const expoVideo = jest.requireActual('expo-video');

const livePlayers = new Set();

function createVideoPlayer(source) {
  const player = expoVideo.createVideoPlayer(source);
  const replaceAsync = player.replaceAsync.bind(player);
  livePlayers.add(player);
  return Object.assign(player, {
    release: () => livePlayers.delete(player),
    replaceAsync: async (newSource) => {
      await fakeExpoVideo.loadingPromise;
      player.uri = newSource?.uri ?? newSource;
      return replaceAsync(newSource);
    },
  });
}

const fakeExpoVideo = {
  ...expoVideo,
  createVideoPlayer,
  livePlayers,
  /** A source loads when this resolves. */
  loadingPromise: Promise.resolve(),
};

module.exports = fakeExpoVideo;
