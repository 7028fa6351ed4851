import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS_DIRECTORY } from '../../paths';
import { createJobLogger } from '../jobs/job-logger';
import { StartupError } from '../startup-error';
import type { Database } from './database';

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  for (const fileName of fileNames.filter((name) => name.endsWith('.sql'))) {
    migrations[path.basename(fileName, '.sql')] = {
      up: async (db) => {
        await sql.raw(await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}

/** With the locale C, search would silently match ASCII text only. */
async function assertUnicodeLocale(client: pg.PoolClient): Promise<void> {
  const { rowCount } = await client.query(`select where lower('Ж') = 'ж'`);
  if (!rowCount) {
    throw new StartupError(
      'The database of DATABASE_URL needs a UTF-8 LC_CTYPE. Create it with: createdb --template template0 --encoding UTF8 --locale C.UTF-8 NAME',
    );
  }
}

/** Applies the pending migrations in one transaction. Processes that start together take turns. */
export async function migrateDatabase({
  db,
  pool,
  logger,
}: {
  db: Database;
  pool: pg.Pool;
  logger: Logger;
}): Promise<void> {
  const lockClient = await pool.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot connect to PostgreSQL (${cause.message || cause.code}). Check DATABASE_URL.`);
  });
  try {
    await assertUnicodeLocale(lockClient);
    await lockClient.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await runMigrations({ pgPool: pool, logger: createJobLogger(logger) });
    const { error, results = [] } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    if (error) throw new Error('database migration failed', { cause: error });
    for (const { migrationName } of results) logger.info({ migrationName }, 'migration applied');
  } finally {
    // Closing the connection releases its lock.
    lockClient.release(true);
  }
}
