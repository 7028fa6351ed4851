/** Stores a database and its media as this version writes them: npx tsx apps/server/test/upgrade/create-fixture.ts NAME */
import { cp, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { DAY_MS } from '../../src/infra/clock';
import { runMain, StartupError } from '../../src/infra/startup-error';
import { server, startCurrentServer } from '../current-server';
import { createUserWithHistory } from '../factories/account-history';
import { advanceClock, runJob, waitForJobs } from '../factories/server-state';

const HISTORY_AGE_MS = 8 * DAY_MS;

async function createHistory() {
  advanceClock(-HISTORY_AGE_MS);
  await createUserWithHistory({ handle: 'ada' });
  advanceClock(HISTORY_AGE_MS);
  // These are the largest files.
  await runJob('deleteExpiredUploads');
  await runJob('deleteExpiredExports');
  await waitForJobs();
}

async function writeFixture(directory: string) {
  const { DATABASE_URL, MEDIA_DIRECTORY } = server.context.config;
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  // With INSERT statements instead of COPY, the test loads the dump without psql.
  await execa`pg_dump --dbname=${DATABASE_URL} --inserts --no-owner --no-privileges --no-comments --compress=9
    --file=${directory}/database.sql.gz`;
  await cp(MEDIA_DIRECTORY, `${directory}/media`, { recursive: true });
}

await runMain(async () => {
  const [name = ''] = process.argv.slice(2);
  if (!/^\w[\w.-]*$/.test(name)) throw new StartupError('Usage: create-fixture.ts NAME, where NAME is a version');
  await startCurrentServer();
  try {
    await createHistory();
    await writeFixture(path.join(import.meta.dirname, 'fixtures', name));
  } finally {
    await server.stopServer();
  }
});
