import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlaybackStatus } from './PlaybackStatus';
import { reloadPlayer } from './reload-player';

// On Android, fullscreen is another activity: it would put the app in the background and so release the player.
const FULLSCREEN_OPTIONS = { enable: false };

interface NativeControlsPlayerProps {
  url: string;
  /** Read by a screen reader. */
  label: string;
  shouldAutoplay?: boolean;
}

/** Fills its parent with a player that has the system's controls. Mount it only while its screen is visible. */
export function NativeControlsPlayer({ url, label, shouldAutoplay }: NativeControlsPlayerProps): ReactNode {
  const player = useVideoPlayer(url, (newPlayer) => {
    if (shouldAutoplay) newPlayer.play();
  });
  return (
    <View style={styles.fill}>
      <VideoView
        aria-label={label}
        player={player}
        nativeControls
        fullscreenOptions={FULLSCREEN_OPTIONS}
        style={styles.video}
      />
      <PlaybackStatus player={player} onRetry={() => reloadPlayer(player, url)} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, width: '100%' }, video: { width: '100%', height: '100%' } });
