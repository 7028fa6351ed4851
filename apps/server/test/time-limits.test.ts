/** Both sides of each limit, in literals, so that a changed constant fails a test. */
import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../src/infra/clock';
import { attemptSignIn, createReportCase, sendReports } from './factories/moderation';
import { advanceClock, countRows, runJob } from './factories/server-state';
import { createUser } from './factories/users';
import { setUpTestServer } from './test-server';

setUpTestServer();

it.each([
  { reportCount: 2, spanHours: 0, isHidden: false },
  { reportCount: 3, spanHours: 23.9, isHidden: true },
  { reportCount: 3, spanHours: 24.1, isHidden: false },
])('$reportCount reports in $spanHours hours give isHidden=$isHidden', async ({ reportCount, spanHours, isHidden }) => {
  const { author, target } = await createReportCase();
  advanceClock(spanHours * HOUR_MS);

  await sendReports(target, reportCount - 1);

  const { items } = await (await createUser()).api.listUserVideos(author.id);
  expect(items).toHaveLength(isHidden ? 0 : 1);
});

it.each([
  [29.9, 1],
  [30, 0],
])('a deletion request of %d days ago leaves %i accounts', async (ageDays, expectedCount) => {
  const { id, handle, api } = await createUser();
  await api.requestDeletion(handle);

  advanceClock(ageDays * DAY_MS);
  await runJob('purgeDeletedAccounts');

  expect(await countRows('users', { id })).toBe(expectedCount);
});

it('a sign-in on day 29 of a deletion request makes the account active', async () => {
  const user = await createUser();
  await user.api.requestDeletion(user.handle);

  advanceClock(29 * DAY_MS);

  expect(await attemptSignIn(user)).toMatchObject({ user: { status: 'active' } });
});

it('staff see the status deleting until the purge', async () => {
  const { id, handle, api } = await createUser();
  await api.requestDeletion(handle);
  advanceClock(29 * DAY_MS);

  const moderator = await createUser({ role: 'moderator' });

  expect(await moderator.api.getManagedUser(id)).toMatchObject({ status: 'deleting' });
});
