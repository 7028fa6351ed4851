import type { Conversation } from '@short-video/contract/messaging';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/theme';
import { useConversationActions } from './use-conversation-actions';

interface RequestActionsProps {
  conversation: Conversation;
  acceptVariant: 'primary' | 'secondary';
  onRemoved?: () => void;
}

export function RequestActions({ conversation, acceptVariant, onRemoved }: RequestActionsProps): ReactNode {
  const { acceptRequest, declineRequest, blockPeer, isPending } = useConversationActions(conversation, onRemoved);
  const buttons = [
    { label: 'Block', variant: 'danger', onPress: blockPeer },
    { label: 'Decline', variant: 'secondary', onPress: declineRequest },
    { label: 'Accept', variant: acceptVariant, onPress: acceptRequest },
  ] as const;
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button
          key={button.label}
          {...button}
          accessibilityLabel={`${button.label} ${conversation.peer.name}`}
          isCompact
          isDisabled={isPending}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  button: { flexGrow: 1 },
});
