import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { createRemovalAppeal, createReportCase, sendReport } from '../../../test/factories/moderation';
import { advanceClock, countRows } from '../../../test/factories/server-state';
import { createStoredTrack } from '../../../test/factories/sounds';
import { createUser } from '../../../test/factories/users';
import { setUpTestServer } from '../../../test/test-server';
import { DAY_MS, HOUR_MS } from '../../infra/clock';

const REMOVAL = { action: 'remove', reason: 'hate', note: 'Read the rules' } as const;
let moderator;
let viewer;

setUpTestServer();
beforeAll(async () => {
  [moderator, viewer] = await Promise.all([createUser({ role: 'moderator' }), createUser()]);
});

async function listCaseIds(filter = {}) {
  const { items } = await moderator.api.listReportCases(filter);
  return items.map(({ id }) => id);
}

describe('the queue', () => {
  it('groups the reports on one target', async () => {
    const { target, caseId } = await createReportCase({ reason: 'spam' });

    await sendReport(viewer, target, { reason: 'hate' });

    expect(await moderator.api.getReportCase(caseId)).toMatchObject({ reportCount: 2, reasons: ['spam', 'hate'] });
  });

  it('lists the oldest open case first', async () => {
    const expectedIds = [(await createReportCase()).caseId, (await createReportCase()).caseId];

    expect((await listCaseIds()).slice(-2)).toEqual(expectedIds);
  });

  it.each([{ targetType: 'message' }, { reason: 'violence' }] as const)('filters by %j', async (filter) => {
    const { caseId } = await createReportCase(filter);
    await createReportCase();

    expect(await listCaseIds(filter)).toEqual([caseId]);
  });
});

describe('resolving a case', () => {
  it.each([
    ['video', 'videos'],
    ['comment', 'comments'],
    ['stream', 'liveStreams'],
    ['message', 'messages'],
    ['listing', 'listings'],
    ['story', 'stories'],
  ] as const)('removes a %s', async (targetType, table) => {
    const { content, caseId } = await createReportCase({ targetType });

    await moderator.api.resolveReportCase(caseId, REMOVAL);

    expect(await countRows(table, { id: content.id, removedAt: null })).toBe(0);
  });

  it('ends a removed stream', async () => {
    const { content, caseId } = await createReportCase({ targetType: 'stream' });

    await moderator.api.resolveReportCase(caseId, REMOVAL);

    expect(await countRows('liveStreams', { id: content.id, endedAt: null })).toBe(0);
  });

  it('tells the author what was removed and why', async () => {
    const { author, caseId } = await createReportCase({ text: 'My caption' });

    await moderator.api.resolveReportCase(caseId, REMOVAL);

    expect((await author.api.listNotices()).items).toMatchObject([
      {
        type: 'content_removed',
        targetType: 'video',
        contentText: 'My caption',
        reason: 'hate',
        note: 'Read the rules',
      },
    ]);
    expect((await author.api.listNotifications()).items).toMatchObject([{ type: 'moderation' }]);
  });

  it.each([
    [REMOVAL, 'report_actioned'],
    [{ action: 'dismiss' }, 'report_dismissed'],
  ])('tells the reporter only the outcome of $action', async (resolution, type) => {
    const { reporter, caseId } = await createReportCase();

    await moderator.api.resolveReportCase(caseId, resolution);

    expect((await reporter.api.listNotices()).items).toMatchObject([
      { type, contentText: '', note: '', appealToken: null },
    ]);
  });

  it('removes the content when it suspends the author', async () => {
    const { author, content, caseId } = await createReportCase();

    await moderator.api.resolveReportCase(caseId, { action: 'suspend', reason: 'spam', durationDays: 1 });

    expect(await moderator.api.getManagedUser(author.id)).toMatchObject({ status: 'suspended' });
    expect(await countRows('videos', { id: content.id, removedAt: null })).toBe(0);
  });

  it('records one action when two moderators act concurrently', async () => {
    const { author, caseId } = await createReportCase();
    const otherModerator = await createUser({ role: 'moderator' });

    const results = await Promise.allSettled([
      moderator.api.resolveReportCase(caseId, REMOVAL),
      otherModerator.api.resolveReportCase(caseId, { action: 'dismiss' }),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'already_resolved' } },
    ]);
    expect((await moderator.api.listAuditEntries({ userId: author.id })).items).toHaveLength(1);
  });

  it('refuses to remove an account', async () => {
    const { caseId } = await createReportCase({ targetType: 'user' });

    await expect(moderator.api.resolveReportCase(caseId, REMOVAL)).rejects.toMatchObject({ code: 'invalid_state' });
  });

  it('refuses the moderator whom the case is about', async () => {
    await sendReport(viewer, { targetType: 'user', targetId: moderator.id });
    const { items } = await moderator.api.listUserReportCases(moderator.id);

    const dismissal = moderator.api.resolveReportCase(items[0].id, { action: 'dismiss' });

    await expect(dismissal).rejects.toMatchObject({ code: 'self_not_allowed' });
  });
});

describe('an appeal against a removal', () => {
  it('restores the content when it is approved', async () => {
    const { appeal, content } = await createRemovalAppeal(moderator);

    await moderator.api.decideAppeal(appeal.id, { status: 'approved' });

    await expect(viewer.api.getVideo(content.id)).resolves.toMatchObject({ status: 'published' });
  });

  it('leaves the content removed when it is rejected', async () => {
    const { appeal, content } = await createRemovalAppeal(moderator);

    await moderator.api.decideAppeal(appeal.id, { status: 'rejected' });

    await expect(viewer.api.getVideo(content.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('shows the decision in the author’s notice', async () => {
    const { appeal, author } = await createRemovalAppeal(moderator);
    const decision = { status: 'rejected', response: 'Still spam' };

    await moderator.api.decideAppeal(appeal.id, decision);

    expect((await author.api.listNotices()).items[0].appeal).toEqual(decision);
  });

  it('accepts a retry of the same request', async () => {
    const { appeal, author } = await createRemovalAppeal(moderator);

    await expect(author.api.createAppeal(appeal)).resolves.toBeUndefined();
  });

  it('is possible once', async () => {
    const { appeal, author } = await createRemovalAppeal(moderator);

    await expect(author.api.createAppeal({ ...appeal, id: randomUUID() })).rejects.toMatchObject({
      code: 'already_appealed',
    });
  });

  it('is decided once', async () => {
    const { appeal } = await createRemovalAppeal(moderator);
    await moderator.api.decideAppeal(appeal.id, { status: 'rejected' });

    await expect(moderator.api.decideAppeal(appeal.id, { status: 'approved' })).rejects.toMatchObject({
      code: 'already_resolved',
    });
  });
});

describe('a Sound that is removed without a report', () => {
  async function removeTrack() {
    const owner = await createUser();
    const track = await createStoredTrack({ owner, title: 'My song' });
    await moderator.api.removeSound(track.id);
    const [notice] = (await owner.api.listNotices()).items;
    const appeal = { id: randomUUID(), appealToken: notice.appealToken, text: 'I wrote it' };
    await owner.api.createAppeal(appeal);
    return { track, notice, appeal };
  }

  it('gives its owner a notice', async () => {
    const { notice } = await removeTrack();

    expect(notice).toMatchObject({ type: 'content_removed', targetType: 'sound', contentText: 'My song' });
  });

  it('is named to the staff who review the appeal', async () => {
    const { appeal } = await removeTrack();

    const { items } = await moderator.api.listAppeals();

    expect(items.find(({ id }) => id === appeal.id).evidence.text).toBe('My song');
  });

  it('is restored by an approved appeal', async () => {
    const { track, appeal } = await removeTrack();

    await moderator.api.decideAppeal(appeal.id, { status: 'approved' });

    await expect(viewer.api.getSound(track.id)).resolves.toMatchObject({ id: track.id });
  });
});

describe('the overview', () => {
  it('counts the sign-ups, posts and reports of the last 28 days', async () => {
    advanceClock(30 * DAY_MS);
    await createReportCase();

    const { days } = await moderator.api.getOverview();

    const totals = ['signups', 'posts', 'reports'].map((metric) => days.reduce((sum, day) => sum + day[metric], 0));
    expect(days).toHaveLength(28);
    expect(totals).toEqual([2, 1, 1]);
  });

  it('counts open cases by age', async () => {
    advanceClock(30 * DAY_MS);
    await createReportCase();
    advanceClock(7 * HOUR_MS);

    const { queueAges } = await moderator.api.getOverview();

    expect(queueAges.slice(0, 4).map(({ caseCount }) => caseCount)).toEqual([0, 0, 1, 0]);
  });
});
