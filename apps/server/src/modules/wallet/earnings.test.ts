import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { advanceClock, countRows, runJob } from '../../../test/factories/server-state';
import { createUser, markSuspended } from '../../../test/factories/users';
import { createUserWithCoins, createUserWithEarnings } from '../../../test/factories/wallet';
import { server, setUpTestServer } from '../../../test/test-server';
import { DAY_MS, formatUtcDate } from '../../infra/clock';

setUpTestServer({ environment: { PAYOUT_AMOUNT_PER_1000_COINS: '505', PAYOUT_MIN_COINS: '600' } });

const buildPayout = (coins = 700) => ({ id: randomUUID(), coins, payeeDetails: 'IBAN DE00 1234' });

describe('requesting a payout', () => {
  it("converts the coins at the operator's rate, rounded down", async () => {
    const creator = await createUserWithEarnings();

    const payout = await creator.api.requestPayout(buildPayout(700));

    expect(payout).toMatchObject({ status: 'requested', amount: 353, currency: 'USD' });
  });

  it('deducts the coins once for repeated requests', async () => {
    const creator = await createUserWithEarnings();
    const payout = buildPayout(700);

    await Promise.all([creator.api.requestPayout(payout), creator.api.requestPayout(payout)]);

    expect((await creator.api.getWallet()).earnedCoins).toBe(300);
  });

  it.each([
    { coins: 599, code: 'payout_below_minimum' },
    { coins: 1001, code: 'insufficient_earnings' },
    { coins: -700, code: 'validation_failed' },
    { coins: 700.5, code: 'validation_failed' },
  ])('refuses coins=$coins with $code', async ({ coins, code }) => {
    const creator = await createUserWithEarnings();

    await expect(creator.api.requestPayout(buildPayout(coins))).rejects.toMatchObject({ code });
    expect((await creator.api.listPayouts()).items).toEqual([]);
  });

  it('pays out no purchased coins', async () => {
    const buyer = await createUserWithCoins(1000);

    await expect(buyer.api.requestPayout(buildPayout())).rejects.toMatchObject({ code: 'insufficient_earnings' });
  });
});

describe('deciding a payout', () => {
  async function createPayout() {
    const [creator, admin] = await Promise.all([createUserWithEarnings(), createUser({ role: 'admin' })]);
    return { creator, admin, payout: await creator.api.requestPayout(buildPayout(700)) };
  }

  it('shows an admin the payee and their details', async () => {
    const { creator, admin, payout } = await createPayout();

    const { items } = await admin.api.listStaffPayouts();

    expect(items.at(-1)).toMatchObject({ id: payout.id, payeeDetails: 'IBAN DE00 1234', user: { id: creator.id } });
  });

  it.each([
    { status: 'paid', earnedCoins: 300 },
    { status: 'rejected', earnedCoins: 1000 },
  ])('leaves earnedCoins=$earnedCoins after a repeated decision of $status', async ({ status, earnedCoins }) => {
    const { creator, admin, payout } = await createPayout();

    await admin.api.decidePayout(payout.id, { status, note: 'Ref 42' });
    await admin.api.decidePayout(payout.id, { status, note: 'Ref 42' });

    expect((await creator.api.listPayouts()).items).toMatchObject([{ status, note: 'Ref 42' }]);
    expect((await creator.api.getWallet()).earnedCoins).toBe(earnedCoins);
  });

  it('records the decision in the audit log', async () => {
    const { admin, payout } = await createPayout();

    await admin.api.decidePayout(payout.id, { status: 'paid' });

    expect(await countRows('auditEntries', { actorId: admin.id, action: 'payout_paid' })).toBe(1);
  });

  it('refuses to reject a paid payout', async () => {
    const { admin, payout } = await createPayout();
    await admin.api.decidePayout(payout.id, { status: 'paid' });

    const rejection = admin.api.decidePayout(payout.id, { status: 'rejected' });

    await expect(rejection).rejects.toMatchObject({ code: 'invalid_state' });
  });
});

it.each([
  { title: 'listing payouts', sendRequest: (api) => api.listStaffPayouts() },
  { title: 'deciding a payout', sendRequest: (api) => api.decidePayout(randomUUID(), { status: 'paid' }) },
  { title: 'setting a fund pool', sendRequest: (api) => api.setFundPool('2999-01', 100) },
])('refuses $title to a moderator', async ({ sendRequest }) => {
  const moderator = await createUser({ role: 'moderator' });

  await expect(sendRequest(moderator.api)).rejects.toMatchObject({ code: 'role_required' });
});

describe('the creator fund', () => {
  const getToday = () => formatUtcDate(server.clock.now());
  const getEarnedCoins = async (user) => (await user.api.getWallet()).earnedCoins;

  async function createMember(views: number) {
    const member = await createUser();
    await member.api.joinCreatorFund();
    await server.context.db.insertInto('dailyStats').values({ userId: member.id, date: getToday(), views }).execute();
    return member;
  }

  async function setCurrentPool(poolCoins: number) {
    const admin = await createUser({ role: 'admin' });
    await admin.api.setFundPool(getToday().slice(0, 7), poolCoins);
  }

  async function endMonth() {
    advanceClock(31 * DAY_MS);
    await runJob('distributeCreatorFund');
  }

  it('divides the pool by counted views, rounded down', async () => {
    const members = [await createMember(10), await createMember(20)];
    await setCurrentPool(1000);

    await endMonth();

    expect(await Promise.all(members.map(getEarnedCoins))).toEqual([333, 666]);
  });

  it('distributes a pool once when the job runs concurrently', async () => {
    const member = await createMember(10);
    await setCurrentPool(1000);

    await Promise.all([endMonth(), runJob('distributeCreatorFund')]);

    expect(await getEarnedCoins(member)).toBe(1000);
  });

  it.each([
    { title: 'has left', excludeMember: (member) => member.api.leaveCreatorFund() },
    { title: 'is suspended', excludeMember: markSuspended },
  ])('gives no share to a member who $title', async ({ excludeMember }) => {
    const member = await createMember(10);
    await excludeMember(await createMember(90));
    await setCurrentPool(1000);

    await endMonth();

    expect(await getEarnedCoins(member)).toBe(1000);
  });

  it('distributes nothing before the month ends', async ({ onTestFinished }) => {
    onTestFinished(endMonth);
    const member = await createMember(10);
    await setCurrentPool(1000);

    await runJob('distributeCreatorFund');

    expect(await getEarnedCoins(member)).toBe(0);
  });

  it("reports the month's pool and views to a member", async ({ onTestFinished }) => {
    onTestFinished(endMonth);
    const member = await createMember(10);
    await setCurrentPool(1000);

    expect(await member.api.getCreatorFund()).toEqual({ isEnrolled: true, poolCoins: 1000, viewCount: 10 });
  });

  it('refuses a pool for a month that has ended', async () => {
    const admin = await createUser({ role: 'admin' });

    await expect(admin.api.setFundPool('2020-01', 100)).rejects.toMatchObject({ code: 'invalid_state' });
  });

  it.each([
    { account: { ageYears: 15 }, code: 'age_restricted' },
    { account: { countryCode: 'AQ' }, code: 'country_unsupported' },
  ])('refuses enrollment with $code', async ({ account, code }) => {
    const user = await createUser(account);

    await expect(user.api.joinCreatorFund()).rejects.toMatchObject({ code });
  });
});
