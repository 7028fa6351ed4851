import type { Message } from '@short-video/contract/messaging';
import { useLocalSearchParams } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useMessagesQuery } from '../messaging/messaging-queries';
import { PlaybackStatus } from '../player/PlaybackStatus';
import { reloadPlayer } from '../player/reload-player';
import { ZoomablePhoto } from './ZoomablePhoto';

function AttachedVideo({ url }: { url: string }): ReactNode {
  const player = useVideoPlayer(url, (newPlayer) => newPlayer.play());
  return (
    <View style={styles.video}>
      {/* On Android, fullscreen is another activity: it would put the app in the background and so release the player. */}
      <VideoView
        aria-label="Full-screen video"
        player={player}
        nativeControls
        fullscreenOptions={{ enable: false }}
        style={styles.video}
      />
      <PlaybackStatus player={player} onRetry={() => reloadPlayer(player, url)} />
    </View>
  );
}

function Attachment({ message }: { message: Message | undefined }): ReactNode {
  const isVisible = useIsScreenVisible();
  if (!message?.mediaUrl) return <EmptyState icon="eye-off-outline" title="This isn’t available" />;
  if (message.type === 'image') return <ZoomablePhoto url={message.mediaUrl} />;
  return isVisible && <AttachedVideo url={message.mediaUrl} />;
}

/** The full-screen viewer of a photo or a video in a chat. */
export function AttachmentScreen(): ReactNode {
  const { userId, messageId } = useLocalSearchParams<{ userId: string; messageId: string }>();
  const query = useMessagesQuery(userId);
  return (
    <Screen>
      <QueryView query={query}>
        {(messages) => <Attachment message={messages.find(({ id }) => id === messageId)} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ video: { flex: 1, width: '100%' } });
