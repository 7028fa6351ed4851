import type { UserSummary } from '@short-video/contract/users';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { loadNextPage } from '../../queries/use-paged-query';
import { Avatar } from '../../ui/Avatar';
import { playHaptic } from '../../ui/haptics';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useConversationsQuery } from './messaging-queries';
import { useSendMessage } from './use-send-message';

interface SendToChatRowProps {
  videoId: string;
  /** Runs each time that the video is queued for a recipient. */
  onSent?: () => void;
}

function RecipientButton({ peer, videoId, onSent }: SendToChatRowProps & { peer: UserSummary }): ReactNode {
  const sendMessage = useSendMessage(peer.id);
  const [isSent, setIsSent] = useState(false);

  async function sendVideo(): Promise<void> {
    playHaptic();
    setIsSent(true);
    if (await sendMessage({ type: 'shared_video', videoId })) onSent?.();
    else setIsSent(false);
  }

  return (
    <Touchable
      aria-label={`${isSent ? 'Sent' : 'Send'} to ${peer.name}`}
      disabled={isSent}
      onPress={() => void sendVideo()}
      style={styles.recipient}
    >
      <View>
        <Avatar user={peer} size={56} />
        {isSent && (
          <View style={styles.sentMark}>
            <Icon name="checkmark" size={28} />
          </View>
        )}
      </View>
      <Text variant="caption" numberOfLines={1}>
        {isSent ? 'Sent' : peer.name}
      </Text>
    </Touchable>
  );
}

/** The share sheet's row of recent chats. It renders nothing when there is none. */
export function SendToChatRow(props: SendToChatRowProps): ReactNode {
  const query = useConversationsQuery('accepted');
  if (!query.data?.length) return null;
  return (
    <FlatList
      horizontal
      aria-label="Send to a chat"
      data={query.data}
      renderItem={({ item }) => <RecipientButton {...props} peer={item.peer} />}
      onEndReached={() => loadNextPage(query)}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { padding: spacing.sm },
  recipient: { width: 76, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  sentMark: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
});
