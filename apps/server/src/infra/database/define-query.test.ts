import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { server, setUpTestServer } from '../../../test/test-server';
import { defineQuery } from './define-query';

setUpTestServer();

const selectValues = defineQuery(({ db, clock }, { text }) =>
  db.selectNoFrom([sql`${text}::text`.as('text'), sql`${clock.now()}::timestamptz`.as('currentTime')]),
);

it('binds the parameters and the time of each call', async () => {
  const { db } = server.context;
  await selectValues({ db, clock: { now: () => new Date(1000) } }, { text: 'first' });

  const rows = await selectValues({ db, clock: { now: () => new Date(2000) } }, { text: 'second' });

  expect(rows).toEqual([{ text: 'second', currentTime: new Date(2000) }]);
});
