import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createUserWithEarnings } from '../../../server/test/factories/wallet';
import { admin, clickButton, getDialog, getRow, openConsole, submitDialog, waitForText } from '../console-driver';

describe('money pages', () => {
  it.each([
    ['Mark as paid', 'paid'],
    ['Reject', 'rejected'],
  ])('decides a payout with "%s"', async (buttonName, status) => {
    const creator = await createUserWithEarnings();
    await creator.api.requestPayout({ id: randomUUID(), coins: 1000, payeeDetails: 'IBAN DE00 1234' });
    await openConsole('/payouts', admin);

    await clickButton(buttonName, getRow(creator.handle));
    await getDialog().getByRole('textbox').fill('Reference 42');
    await submitDialog(buttonName);

    expect((await creator.api.listPayouts()).items).toMatchObject([{ status, note: 'Reference 42' }]);
  });

  it('sets the pool of the creator fund', async () => {
    await openConsole('/creator-fund', admin);

    await clickButton('Set a pool');
    await getDialog().getByLabel('Coins').fill('50000');
    await submitDialog('Save');

    await waitForText('50,000');
    expect((await admin.api.listFundPools()).items).toMatchObject([{ poolCoins: 50_000 }]);
  });
});
