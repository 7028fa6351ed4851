import type { OutboxEntry } from '@short-video/client/outbox';
import type { NewMessage } from '@short-video/contract/messaging';
import { randomUUID } from 'expo-crypto';
import { useDependencies } from '../../dependencies/app-dependencies';
import { showErrorToast } from '../../ui/Toast';
import { getAttachmentPath } from './outbox-storage';
import { useOutbox } from './OutboxProvider';

type OmitEnvelope<Variant> = Variant extends NewMessage ? Omit<Variant, 'id' | 'recipientId'> : never;
type LocalAttachment = OutboxEntry['attachment'] & { uri: string };

/** Resolves with false, after a notice, when the message could not be stored. */
export type SendMessage = (content: OmitEnvelope<NewMessage>, attachment?: LocalAttachment) => Promise<boolean>;

/** Returns the function that adds a message to the outbox. */
export function useSendMessage(recipientId: string): SendMessage {
  const { fileSystem } = useDependencies();
  const outbox = useOutbox();
  return async (content, attachment) => {
    const message = { ...content, id: randomUUID(), recipientId };
    try {
      if (attachment) await fileSystem.importFile(attachment.uri, getAttachmentPath(message));
      await outbox.enqueueMessage({ message, attachment, createdAt: new Date().toISOString() });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
