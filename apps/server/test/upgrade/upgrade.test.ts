/** Each directory in `fixtures/` is the data of a released version, which every later version must open. */
import { cp, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { beforeAll, describe, expect, it } from 'vitest';
import { getDatabaseUrl } from '../../dev/databases';
import { startServerWithFakes } from '../../dev/fake-server';
import { createApi, postClip } from '../../dev/signed-in-user';
import { createTemporaryEnvironment } from '../../dev/temporary-server';
import { parseConfig } from '../../src/config';
import { verifyLedger } from '../../src/modules/ledger/ledger.service';
import { createClip } from '../factories/clips';

const FIXTURES_DIRECTORY = path.join(import.meta.dirname, 'fixtures');
const SCHEMA_QUERY = `
  select concat_ws(' ', table_name, column_name, udt_name, is_nullable) as item
  from information_schema.columns where table_schema = 'public'
  union all select indexname from pg_indexes where schemaname = 'public'
  order by item`;

async function runSql(databaseUrl: string, text: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

async function signIn({ url, mailer }, email: string) {
  await createApi(url, null).requestLoginCode(email);
  const [code] = /\d{6}/.exec(mailer.sentMails.at(-1).subject);
  const { sessionToken, user } = await createApi(url, null).createSession({ email, code });
  return { ...user, api: createApi(url, sessionToken) };
}

describe.each(await readdir(FIXTURES_DIRECTORY))('the data of version %s', (name) => {
  let server, user;

  beforeAll(async () => {
    const directory = path.join(FIXTURES_DIRECTORY, name);
    const { environment, deleteData } = await createTemporaryEnvironment();
    const dump = String(gunzipSync(await readFile(`${directory}/database.sql.gz`)));
    // A line that starts with a backslash is a command for psql.
    await runSql(environment.DATABASE_URL, dump.replace(/^\\.*/gm, ''));
    await cp(`${directory}/media`, environment.MEDIA_DIRECTORY, { recursive: true });

    server = await startServerWithFakes(parseConfig({ ...environment, PROCESS_ROLES: 'api,worker,renderer' }));
    user = await signIn(server, 'ada@example.com');
    return () => server.stopServer().finally(deleteData);
  });

  it('migrates to the columns and indexes of a new database', async () => {
    const expectedSchema = await runSql(getDatabaseUrl(process.env.TEMPLATE_DATABASE_NAME), SCHEMA_QUERY);

    expect(await runSql(server.context.config.DATABASE_URL, SCHEMA_QUERY)).toEqual(expectedSchema);
  });

  it('keeps a video with its counters and its file', async () => {
    const { items } = await user.api.listUserVideos(user.id);

    expect(items).toMatchObject([{ caption: 'Sunrise #morning', counts: { likes: 1, comments: 2 } }]);
    expect(await (await fetch(items[0].mediaUrl, { headers: { Range: 'bytes=4-7' } })).text()).toBe('ftyp');
  });

  it('has the daily statistics of a viewed video', async () => {
    const rows = await server.context.db
      .selectFrom('dailyVideoStats')
      .selectAll()
      .where('authorId', '=', user.id)
      .execute();

    expect(rows).toMatchObject([{ views: 1, completionSum: 1 }]);
  });

  it('keeps a conversation', async () => {
    const [conversation] = (await user.api.listConversations()).items;

    const { items } = await user.api.listMessages(conversation.id);

    expect(items).toContainEqual(expect.objectContaining({ body: 'See you at noon' }));
  });

  it('keeps the coins, in a ledger that verifies', async () => {
    expect((await user.api.getWallet()).coinBalance).toBe(500);
    expect(await verifyLedger(server.context)).toEqual([]);
  });

  it('accepts a new post', async () => {
    expect((await postClip(user.api, await createClip())).status).toBe('published');
  });
});
