import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { pino } from 'pino';
import { createDatabase, createPool } from '../src/infra/database/database';
import { migrateDatabase } from '../src/infra/database/migrate';
import { StartupError } from '../src/infra/startup-error';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/** DATABASE_URL, or the local server with the role that is named after the operating system user. */
export function getDevelopmentDatabaseUrl(): string {
  // Debian and Ubuntu require a password over TCP, and none over the Unix socket.
  const query = existsSync(DEBIAN_SOCKET_DIRECTORY) ? `?host=${DEBIAN_SOCKET_DIRECTORY}` : '';
  return process.env.DATABASE_URL || `postgres://${userInfo().username}@localhost/short_video_dev${query}`;
}

/** The URL of another database on the development server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(query: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
    return await client.query(query, values);
  } catch (cause) {
    throw new StartupError(
      `PostgreSQL is not usable (${String(cause)}). Start PostgreSQL 15 or later, and set DATABASE_URL to a role that may create databases.`,
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(name: string, templateName = 'template0'): Promise<void> {
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [name]);
  if (rowCount) return;

  // A server that was installed without a locale defaults to C, which knows no letters outside ASCII.
  const asciiTemplates = await runMaintenanceQuery(
    `select from pg_database where datname = $1 and datctype in ('C', 'POSIX')`,
    [templateName],
  );
  const locale = asciiTemplates.rowCount ? `lc_ctype '${process.platform === 'linux' ? 'C' : 'en_US'}.UTF-8'` : '';
  await runMaintenanceQuery(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8' ${locale}`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  // `with (force)` fails for an ordinary role while an autovacuum worker is connected.
  await runMaintenanceQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(name)}`);
}

export function createDatabaseName(purpose: string): string {
  return `short_video_${purpose}_${crypto.randomUUID().slice(0, 8)}`;
}

/** Returns the name of a new database that has the current schema. */
export async function createMigratedDatabase(purpose: string): Promise<string> {
  const name = createDatabaseName(purpose);
  await createDatabaseIfAbsent(name);
  const logger = pino({ level: 'error' });
  const pool = createPool(getDatabaseUrl(name), logger);
  await migrateDatabase({ db: createDatabase(pool), pool, logger }).finally(() => pool.end());
  return name;
}
