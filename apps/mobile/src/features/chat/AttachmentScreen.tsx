import type { Message } from '@short-video/contract/messaging';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useMessagesQuery } from '../messaging/messaging-queries';
import { NativeControlsPlayer } from '../player/NativeControlsPlayer';
import { ZoomablePhoto } from './ZoomablePhoto';

function Attachment({ message }: { message: Message | undefined }): ReactNode {
  const isVisible = useIsScreenVisible();
  if (!message?.mediaUrl) return <EmptyState icon="eye-off-outline" title="This isn’t available" />;
  if (message.type === 'image') return <ZoomablePhoto url={message.mediaUrl} />;
  return isVisible && <NativeControlsPlayer url={message.mediaUrl} label="Full-screen video" shouldAutoplay />;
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
