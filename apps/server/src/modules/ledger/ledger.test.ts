import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { countRows } from '../../../test/factories/server-state';
import { createUser } from '../../../test/factories/users';
import { createUserWithCoins, sendGift } from '../../../test/factories/wallet';
import { server, setUpTestServer } from '../../../test/test-server';
import { verifyLedgerCommand } from './ledger.commands';
import { createTransfer, verifyLedger } from './ledger.service';

setUpTestServer();

describe('the database', () => {
  it.each([
    'update ledger_entries set coins = 1',
    'delete from ledger_entries',
    'truncate ledger_entries',
    "update ledger_transfers set kind = 'gift'",
    'update wallets set coin_balance = 1000000',
    'insert into wallets (coin_balance) values (1000000)',
  ])('refuses the statement "%s"', async (statement) => {
    await expect(sql.raw(statement).execute(server.context.db)).rejects.toThrow('the ledger is append-only');
  });

  it('refuses a transfer whose entries do not sum to zero', async () => {
    const entries = [{ account: 'coins', userId: (await createUser()).id, coins: 10 }];

    const transfer = createTransfer(server.context, { kind: 'purchase', referenceId: randomUUID(), entries });

    await expect(transfer).rejects.toThrow('must sum to zero');
  });

  it('refuses a second transfer with the same cause', async () => {
    const entries = [
      { account: 'sales', coins: -10 },
      { account: 'coins', userId: (await createUser()).id, coins: 10 },
    ];
    const transfer = { kind: 'purchase', referenceId: randomUUID(), entries };
    await createTransfer(server.context, transfer);

    await expect(createTransfer(server.context, transfer)).rejects.toMatchObject({ code: 'id_conflict' });
  });
});

describe('the purge of a sender', () => {
  async function purgeSenderOfGift() {
    const [fan, creator] = await Promise.all([createUserWithCoins(), createUser()]);
    await sendGift(fan, creator, { giftId: 'heart' });
    const entryCount = await countRows('ledgerEntries');
    await server.context.db.deleteFrom('users').where('id', '=', fan.id).execute();
    return { creator, entryCount };
  }

  it('keeps every entry', async () => {
    const { entryCount } = await purgeSenderOfGift();

    expect(await countRows('ledgerEntries')).toBe(entryCount);
  });

  it('leaves the ledger consistent', async () => {
    await purgeSenderOfGift();

    expect(await verifyLedger(server.context)).toEqual([]);
  });

  it("removes the sender from the recipient's history", async () => {
    const { creator } = await purgeSenderOfGift();

    expect((await creator.api.listWalletEntries()).items).toMatchObject([{ coins: 5, counterparty: null }]);
  });
});

describe('verify-ledger', () => {
  it('accepts a consistent ledger', async () => {
    await createUserWithCoins();

    expect(await verifyLedgerCommand.run(server.context, [])).toContain('The ledger is consistent');
  });

  it.each([
    { table: 'wallets', change: 'coin_balance = 107', expectedLine: 'has balance=107, expected entrySum=100' },
    { table: 'ledger_entries', change: 'coins = -93 where coins = -100', expectedLine: 'has entrySum=7, expected 0' },
  ])('reports a corrupt row of $table', async ({ table, change, expectedLine }) => {
    await createUserWithCoins(100);
    const db = await server.context.db.startTransaction().execute();
    onTestFinished(() => db.rollback().execute());
    await sql.raw(`alter table ${table} disable trigger reject_change; update ${table} set ${change}`).execute(db);

    await expect(verifyLedgerCommand.run({ ...server.context, db }, [])).rejects.toThrow(expectedLine);
  });
});
