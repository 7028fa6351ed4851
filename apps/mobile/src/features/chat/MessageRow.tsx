import type { OutboxEntry } from '@short-video/client/outbox';
import { ApiError } from '@short-video/contract/errors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../errors/error-messages';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { showErrorToast } from '../../ui/Toast';
import { useOutbox } from '../messaging/OutboxProvider';
import { BundledImageBubble, EmojiBubble, NoticeBubble, TextBubble, VoiceBubble } from './Bubbles';
import { BUNDLED_IMAGES } from './bundled-images';
import type { ChatItem } from './chat-items';
import { getTextMessageType } from './emoji';
import { AttachmentBubble, SharedVideoBubble } from './MediaBubbles';
import { useMessageMenu } from './use-message-menu';

function MessageBubble({ item }: { item: ChatItem }): ReactNode {
  const { message, isMine } = item;
  const props = { message, isMine, onShowMenu: useMessageMenu(item) };
  if (message.isUnsent) return <NoticeBubble message={message} />;

  switch (message.type) {
    case 'text':
    case 'emoji':
      return getTextMessageType(message.body ?? '') === 'emoji' ? (
        <EmojiBubble {...props} />
      ) : (
        <TextBubble {...props} />
      );
    case 'gif':
    case 'sticker':
      return <BundledImageBubble {...props} images={BUNDLED_IMAGES[message.type]} />;
    case 'image':
    case 'video':
      return <AttachmentBubble {...props} />;
    case 'voice':
      return <VoiceBubble {...props} />;
    case 'shared_video':
      return <SharedVideoBubble {...props} />;
    case 'call_log':
      return <NoticeBubble message={message} />;
  }
}

function FailureNotice({ entry }: { entry: OutboxEntry }): ReactNode {
  const outbox = useOutbox();
  const reason = entry.errorCode && getErrorMessage(new ApiError(entry.errorCode, 'the server refused the message'));
  return (
    <View style={styles.failure}>
      <Text role="alert" variant="caption" color="danger" style={styles.failureText}>
        {reason ? `Failed to send. ${reason}` : 'Failed to send'}
      </Text>
      <Button label="Retry" variant="plain" onPress={() => outbox.retryMessage(entry.message).catch(showErrorToast)} />
    </View>
  );
}

export function MessageRow({ item }: { item: ChatItem }): ReactNode {
  const { isMine, outboxEntry, dayLabel, receipt } = item;
  const status = outboxEntry?.status === 'sending' ? 'Sending…' : receipt;
  return (
    <View style={[styles.row, isMine && styles.myRow]}>
      {dayLabel !== undefined && (
        <Text role="heading" variant="micro" color="textMuted" style={styles.dayLabel}>
          {dayLabel}
        </Text>
      )}
      <MessageBubble item={item} />
      {status !== undefined && (
        <Text variant="micro" color="textMuted" style={styles.status}>
          {status}
        </Text>
      )}
      {outboxEntry?.status === 'failed' && <FailureNotice entry={outboxEntry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.md, paddingVertical: 3 },
  myRow: { alignItems: 'flex-end' },
  dayLabel: { alignSelf: 'center', padding: spacing.md },
  status: { padding: spacing.xs },
  failure: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  failureText: { flexShrink: 1, textAlign: 'right' },
});
