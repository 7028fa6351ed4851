import { type Chat, MAX_REQUEST_MESSAGE_COUNT } from '@short-video/contract/messaging';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { goBack } from '../../ui/go-back';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { messagingErrorMessages } from '../messaging/error-messages';
import { RequestActions } from '../messaging/RequestActions';
import { Composer } from './Composer';

function Notice({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="textMuted" isCentered style={styles.notice}>
      {text}
    </Text>
  );
}

/** The composer, with what the state of the request allows. */
export function ChatFooter({ chat: { peer, conversation, permission } }: { chat: Chat }): ReactNode {
  if (permission === 'refused') return <Notice text={messagingErrorMessages.messaging_refused} />;
  if (permission === 'limit_reached') return <Notice text={messagingErrorMessages.request_limit_reached} />;

  const isIncomingRequest = conversation?.state === 'request' && conversation.requesterId === peer.id;
  const isTextOnly = permission === 'text_only';
  return (
    <>
      {isIncomingRequest && (
        <>
          <Notice text="They won’t know you’ve seen this request until you accept or reply." />
          <RequestActions conversation={conversation} acceptVariant="primary" onRemoved={goBack} />
        </>
      )}
      {isTextOnly && (
        <Notice
          text={`You can send up to ${MAX_REQUEST_MESSAGE_COUNT} text messages until your request is accepted.`}
        />
      )}
      <Composer peerId={peer.id} isTextOnly={isTextOnly} />
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md } });
