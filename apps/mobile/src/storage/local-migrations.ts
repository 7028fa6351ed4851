import type { LocalDatabase } from './local-database';

/** Append only. SQLite's `user_version` is the number of migrations that have run. */
const MIGRATIONS = [
  `create table cache_entries (key text primary key, json text not null);
   create table drafts (id text primary key, account_id text not null, json text not null);`,
  `create table outbox_entries (
     position integer primary key, message_id text not null unique, account_id text not null, json text not null
   );`,
];

export async function migrateLocalDatabase(database: LocalDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('pragma user_version', []);
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index >= (row?.user_version ?? 0))
      await database.execAsync(`begin; ${sql} pragma user_version = ${index + 1}; commit;`);
  }
}
