/** Applies realtime events to the loaded pages of one conversation. Pages and their items are newest first. */
import type { Message, ReadReceipt } from '@short-video/contract/messaging';
import type { Page } from '@short-video/contract/pagination';

export type MessagePages = Page<Message>[];

function mapMessages(pages: MessagePages, mapMessage: (message: Message) => Message): MessagePages {
  return pages.map((page) => ({ ...page, items: page.items.map(mapMessage) }));
}

/** Idempotent, because a message arrives both as an acknowledgement and as an event. */
export function addMessage(pages: MessagePages, message: Message): MessagePages {
  const [newestPage, ...olderPages] = pages;
  if (!newestPage) return pages;

  const { items, nextCursor } = newestPage;
  const isInOlderPage = nextCursor !== null && items.every(({ sequence }) => sequence > message.sequence);
  if (isInOlderPage || items.some(({ id }) => id === message.id)) return pages;

  const sortedItems = [message, ...items].sort((first, second) => second.sequence - first.sequence);
  return [{ items: sortedItems, nextCursor }, ...olderPages];
}

export function replaceMessage(pages: MessagePages, replacement: Message): MessagePages {
  return mapMessages(pages, (message) => (message.id === replacement.id ? replacement : message));
}

export function applyReadReceipt(pages: MessagePages, { senderId, sequence, readAt }: ReadReceipt): MessagePages {
  return mapMessages(pages, (message) => {
    const isNewlyRead = message.senderId === senderId && message.sequence <= sequence && message.readAt === null;
    return isNewlyRead ? { ...message, readAt } : message;
  });
}
