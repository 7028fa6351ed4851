import type { VideoPlayer } from 'expo-video';

/** A player is a native object that is controlled by assigning its properties. */
export function configurePlayer(player: VideoPlayer, properties: Partial<VideoPlayer>): void {
  Object.assign(player, properties);
}

export function setPlaying(player: VideoPlayer, isPlaying: boolean, playbackRate: number): void {
  if (!isPlaying) return player.pause();
  // Set only when playing: assigning a rate to a paused AVPlayer starts it.
  player.playbackRate = playbackRate;
  player.play();
}
