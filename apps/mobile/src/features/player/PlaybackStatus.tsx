import { useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Spinner } from '../../ui/Placeholders';

export function PlaybackStatus({ player, onRetry }: { player: VideoPlayer; onRetry: () => void }): ReactNode {
  // Read once: the pool can release `player` before this unmounts, and a read of a released player throws.
  const [status, setStatus] = useState(() => player.status);
  useEventListener(player, 'statusChange', (event) => setStatus(event.status));
  return (
    <View style={styles.center}>
      {status === 'loading' && (
        <View>
          <Spinner />
        </View>
      )}
      {status === 'error' && (
        <Button label="Couldn’t play. Try again" icon="refresh" variant="secondary" onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
});
