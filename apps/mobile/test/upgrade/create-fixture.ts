/**
 * Stores a phone database as this version writes it, with a draft and a queued message. It runs under Jest, because
 * the stores import native modules. In apps/mobile:
 *   npx jest --selectProjects ios --testMatch '<rootDir>/test/upgrade/create-fixture.ts'
 */
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import appConfig from '../../app.config';
import { createOutboxStorage } from '../../src/features/messaging/outbox-storage';
import { DraftStore } from '../../src/features/post/draft-store';
import { buildUser } from '../builders';
import { createPhone } from '../phone';

async function saveDraft({ database, fileSystem }, accountId: string) {
  const store = new DraftStore(database, fileSystem, accountId);
  const draftId = store.createDraft({ mode: 'post', audience: 'followers', caption: 'Sunrise #morning' });
  const uri = fileSystem.addCacheFile(new Uint8Array(1));
  await store.addSegment(draftId, { type: 'video', uri, width: 720, height: 1280, durationSec: 8 }, 2);
  await store.updateEditState(draftId, { trim: { startSec: 1, endSec: 3 } });
}

function queueMessage({ database, fileSystem }, accountId: string) {
  return createOutboxStorage(database, fileSystem, accountId).saveEntry({
    message: { id: randomUUID(), recipientId: randomUUID(), type: 'text', body: 'See you at noon' },
    createdAt: new Date().toISOString(),
    status: 'sending',
  });
}

async function dumpDatabase({ getAllAsync }) {
  const [{ user_version }] = await getAllAsync('pragma user_version', []);
  const statements = [`pragma user_version = ${user_version}`];
  for (const { type, name, sql } of await getAllAsync(
    `select * from sqlite_schema where name not like 'sqlite%'`,
    [],
  )) {
    statements.push(sql);
    if (type !== 'table') continue;
    const columns = await getAllAsync('select name from pragma_table_info(?)', [name]);
    const rows = await getAllAsync(`select ${columns.map((column) => `quote(${column.name})`)} from ${name}`, []);
    statements.push(...rows.map((row) => `insert into ${name} values (${Object.values(row)})`));
  }
  return statements.map((statement) => `${statement};\n`).join('');
}

it('writes the fixture of this version', async () => {
  const user = buildUser();
  const phone = await createPhone({ serverUrl: '', user });
  await saveDraft(phone, user.id);
  await queueMessage(phone, user.id);

  const dump = await dumpDatabase(phone.database);

  expect(dump).toMatch(/Sunrise #morning.*See you at noon/s);
  await writeFile(`${__dirname}/fixtures/${appConfig.version}.sql`, dump);
});
