import type { OutboxEntry, OutboxStorage } from '../src/outbox';

export function createMemoryOutboxStorage(): OutboxStorage {
  const entries = new Map<string, OutboxEntry>();
  return {
    listEntries: async () => [...entries.values()],
    saveEntry: async (entry) => void entries.set(entry.message.id, entry),
    deleteEntry: async (messageId) => void entries.delete(messageId),
  };
}
