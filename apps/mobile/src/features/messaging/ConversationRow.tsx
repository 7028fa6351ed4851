import type { Conversation } from '@short-video/contract/messaging';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { CountBadge } from '../../ui/CountBadge';
import { formatAge } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { type ColorName, colors, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { UserName } from '../../ui/UserName';
import { useOutboxEntries } from './OutboxProvider';
import { useConversationActions } from './use-conversation-actions';

function usePreview({ peer, preview, unreadCount }: Conversation): { text: string; color: ColorName } {
  const entries = useOutboxEntries().filter(({ message }) => message.recipientId === peer.id);
  if (entries.some(({ status }) => status === 'failed')) return { text: 'Failed to send', color: 'danger' };
  if (entries.length > 0) return { text: 'Sending…', color: 'textMuted' };
  return { text: preview, color: unreadCount > 0 ? 'text' : 'textMuted' };
}

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { peer, unreadCount, isMuted, lastMessageAt } = conversation;
  const { showMenu } = useConversationActions(conversation);
  const preview = usePreview(conversation);
  const labelParts = [peer.name, preview.text, unreadCount > 0 && `${unreadCount} unread`, isMuted && 'muted'];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.push(`/chats/${peer.id}`)}
      onLongPress={showMenu}
      style={styles.row}
    >
      <Avatar user={peer} size={48} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <UserName user={peer} />
          {isMuted && <Icon name="notifications-off" size={14} color="textMuted" />}
          <Text variant="caption" color="textMuted" style={styles.age}>
            {lastMessageAt && formatAge(lastMessageAt)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text color={preview.color} numberOfLines={1} style={styles.preview}>
            {preview.text}
          </Text>
          <CountBadge count={unreadCount} style={isMuted && styles.mutedBadge} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  age: { marginLeft: 'auto' },
  preview: { flex: 1 },
  mutedBadge: { backgroundColor: colors.textMuted },
});
