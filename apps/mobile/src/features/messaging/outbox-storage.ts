import type { OutboxEntry, OutboxStorage } from '@short-video/client/outbox';
import type { NewMessage } from '@short-video/contract/messaging';
import type { FileSystem } from '../../dependencies/file-system';
import type { LocalDatabase } from '../../storage/local-database';

function getAttachmentDirectory(messageId: string): string {
  return `outbox/${messageId}`;
}

/** Where the attachment of a queued message is kept. iOS plays local audio only when the file has its extension. */
export function getAttachmentPath({ id, type }: NewMessage): string {
  return `${getAttachmentDirectory(id)}/${type === 'voice' ? 'voice.m4a' : type}`;
}

export function createOutboxStorage(database: LocalDatabase, fileSystem: FileSystem, accountId: string): OutboxStorage {
  return {
    listEntries: async () => {
      const rows = await database.getAllAsync<{ json: string }>(
        'select json from outbox_entries where account_id = ? order by position',
        [accountId],
      );
      return rows.map(({ json }) => JSON.parse(json) as OutboxEntry);
    },
    saveEntry: async (entry) => {
      await database.runAsync(
        `insert into outbox_entries (message_id, account_id, json) values (?, ?, ?)
         on conflict (message_id) do update set json = excluded.json`,
        [entry.message.id, accountId, JSON.stringify(entry)],
      );
    },
    deleteEntry: async (messageId) => {
      await database.runAsync('delete from outbox_entries where message_id = ?', [messageId]);
      fileSystem.deletePath(getAttachmentDirectory(messageId));
    },
  };
}
