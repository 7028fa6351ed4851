import type { OutboxEntry } from '@short-video/client/outbox';
import type { Message } from '@short-video/contract/messaging';
import dayjs from 'dayjs';
import type { FileSystem } from '../../dependencies/file-system';
import { getAttachmentPath } from '../messaging/outbox-storage';

/** A stored or a queued message. A queued one has no position on the server yet. */
export type ChatMessage = Omit<Message, 'conversationId' | 'sequence'>;

export interface ChatItem {
  message: ChatMessage;
  isMine: boolean;
  outboxEntry?: OutboxEntry;
  /** Set on the first message of a day. */
  dayLabel?: string;
  /** Set on the newest stored message, when it is the user's own. */
  receipt?: 'Sent' | 'Seen';
}

interface ChatItemSources {
  /** Newest first. */
  messages: Message[];
  outboxEntries: OutboxEntry[];
  myId: string;
  fileSystem: Pick<FileSystem, 'getUri'>;
}

function formatDay(time: string): string {
  const today = dayjs();
  if (today.isSame(time, 'day')) return 'Today';
  if (today.subtract(1, 'day').isSame(time, 'day')) return 'Yesterday';
  return dayjs(time).format(today.isSame(time, 'year') ? 'ddd, MMM D' : 'MMM D, YYYY');
}

function toQueuedMessage({ message, attachment, createdAt }: OutboxEntry, sources: ChatItemSources): ChatMessage {
  return {
    id: message.id,
    senderId: sources.myId,
    recipientId: message.recipientId,
    type: message.type,
    body: 'body' in message ? message.body : null,
    mediaUrl: attachment ? sources.fileSystem.getUri(getAttachmentPath(message)) : null,
    coverUrl: null,
    isProcessing: true,
    width: attachment?.width ?? null,
    height: attachment?.height ?? null,
    durationSec: attachment?.durationSec ?? null,
    waveform: 'waveform' in message ? message.waveform : null,
    video: null,
    call: null,
    isUnsent: false,
    createdAt,
    readAt: null,
  };
}

function getReceipt({ senderId, call, isUnsent, readAt }: Message, myId: string): ChatItem['receipt'] {
  if (senderId !== myId || call || isUnsent) return undefined;
  return readAt ? 'Seen' : 'Sent';
}

/** Oldest first: the stored messages in the server's order, then the queued ones. */
export function createChatItems(sources: ChatItemSources): ChatItem[] {
  const { messages, outboxEntries, myId } = sources;
  const storedItems = messages.map((message, index): ChatItem => {
    const olderMessage = messages[index + 1];
    const isSameDay = olderMessage && dayjs(olderMessage.createdAt).isSame(message.createdAt, 'day');
    return {
      message,
      isMine: message.senderId === myId,
      dayLabel: isSameDay ? undefined : formatDay(message.createdAt),
      receipt: index === 0 ? getReceipt(message, myId) : undefined,
    };
  });
  // After a lost acknowledgement, a message is both stored and queued.
  const queuedItems = outboxEntries
    .filter((entry) => !messages.some(({ id }) => id === entry.message.id))
    .map((outboxEntry): ChatItem => ({ message: toQueuedMessage(outboxEntry, sources), isMine: true, outboxEntry }));
  return [...storedItems.reverse(), ...queuedItems];
}
