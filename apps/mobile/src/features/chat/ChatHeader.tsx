import type { Chat, Conversation } from '@short-video/contract/messaging';
import type { UserSummary } from '@short-video/contract/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerConfig } from '../../session/use-server-config';
import { Avatar } from '../../ui/Avatar';
import { goBack } from '../../ui/go-back';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { UserName } from '../../ui/UserName';
import { useStartCall } from '../calls/use-start-call';
import { useConversationActions } from '../messaging/use-conversation-actions';
import { useIsPeerTyping } from './use-typing';

function PeerButton({ peer }: { peer: UserSummary }): ReactNode {
  const isTyping = useIsPeerTyping(peer.id);
  return (
    <Touchable
      aria-label={`Open ${peer.name}’s profile`}
      onPress={() => router.push(`/users/${peer.id}`)}
      style={styles.peer}
    >
      <Avatar user={peer} size={36} />
      <View style={styles.names}>
        <UserName user={peer} />
        <Text variant="caption" color={isTyping ? 'accent' : 'textMuted'} numberOfLines={1}>
          {isTyping ? 'typing…' : `@${peer.handle}`}
        </Text>
      </View>
    </Touchable>
  );
}

function ConversationButtons({
  conversation,
  permission,
}: {
  conversation: Conversation;
  permission: Chat['permission'];
}): ReactNode {
  const { peer, state } = conversation;
  const { showMenu } = useConversationActions(conversation, goBack);
  const startCall = useStartCall();
  const canCall = useServerConfig()?.features.rooms === true && state === 'accepted' && permission === 'any';
  return (
    <>
      {canCall && (
        <IconButton icon="call-outline" label="Voice call" size={22} onPress={() => startCall(peer, 'voice')} />
      )}
      {canCall && <IconButton icon="videocam-outline" label="Video call" onPress={() => startCall(peer, 'video')} />}
      <IconButton icon="ellipsis-horizontal" label="Chat options" size={22} onPress={showMenu} />
    </>
  );
}

export function ChatHeader({ chat: { peer, conversation, permission } }: { chat: Chat }): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      <PeerButton peer={peer} />
      {conversation && <ConversationButtons conversation={conversation} permission={permission} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  peer: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1 },
});
