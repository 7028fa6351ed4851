import { beforeEach, describe, expect, it } from 'vitest';
import { createLiveStream, visitStream } from '../../../server/test/factories/live';
import {
  createRemovalAppeal,
  createReportCase,
  createReportTarget,
  sendReport,
  sendReports,
} from '../../../server/test/factories/moderation';
import { server } from '../../../server/test/test-server';
import {
  chooseOption,
  clickButton,
  getDialog,
  moderator,
  openConsole,
  page,
  submitDialog,
  waitForText,
} from '../console-driver';

async function getCaseStatus({ caseId }) {
  return (await moderator.api.getReportCase(caseId)).status;
}

function waitForDetail(text: string) {
  return waitForText(text, page.getByRole('article'));
}

describe('reviewing', () => {
  beforeEach(async () => void (await server.context.db.deleteFrom('reportCases').execute()));

  it('plays the reported video with the P key', async () => {
    await createReportCase();
    await openConsole('/queue');
    const video = page.getByLabel('Reported video');
    await video.waitFor();

    await page.keyboard.press('p');

    await expect.poll(() => video.evaluate((element) => element.played.length)).toBeGreaterThan(0);
  });

  it('shows the live comments of a reported account', async () => {
    const { author, reporter, target } = await createReportTarget('user');
    await visitStream(author, (await createLiveStream({ host: reporter })).id, { comments: ['Half price'] });
    await sendReport(reporter, target);

    await openConsole('/queue');

    await expect.poll(() => page.getByRole('article').innerText()).toContain('Half price');
  });

  it('selects the next case with J and dismisses it with D', async () => {
    const cases = [await createReportCase({ text: 'First' }), await createReportCase({ text: 'Second' })];
    await openConsole('/queue');
    await waitForDetail('First');

    await page.keyboard.press('j');
    await waitForDetail('Second');
    await page.keyboard.press('d');

    await waitForText('Report dismissed');
    expect(await Promise.all(cases.map(getCaseStatus))).toEqual(['open', 'dismissed']);
  });

  it('removes content with R, and ignores shortcuts inside the dialog', async () => {
    const { author } = await createReportCase({ text: 'Caption' });
    await openConsole('/queue');
    await waitForDetail('Caption');

    await page.keyboard.press('r');
    await getDialog().getByRole('button', { name: 'Cancel' }).press('d');
    await getDialog().getByLabel('Reason').selectOption('hate');
    await getDialog().getByLabel('Note to the user').fill('Rule 2');
    await submitDialog('Remove');

    await waitForText('Nothing to review');
    expect((await author.api.listNotices()).items).toMatchObject([{ reason: 'hate', note: 'Rule 2' }]);
  });

  it('filters the queue by type', async () => {
    await createReportCase({ text: 'A caption' });
    await createReportCase({ targetType: 'message', text: 'A private message' });
    await openConsole('/queue');

    await chooseOption('All types', 'Message');

    await waitForDetail('A private message');
    expect(await page.getByRole('button', { name: /1 report/ }).count()).toBe(1);
  });

  it('opens an earlier case from the target’s history', async () => {
    const { target, caseId } = await createReportCase({ note: 'The earlier note' });
    await moderator.api.resolveReportCase(caseId, { action: 'dismiss' });
    await sendReports(target, 1);
    await openConsole('/queue');

    await page.getByRole('link', { name: 'Video (this one)' }).click();

    await waitForDetail('The earlier note');
    expect(page.url()).toContain(caseId);
  });

  it('shows markup in a note and a name as text', async () => {
    const markup = '<b id="injected">bold</b>';
    const { author } = await createReportCase({ note: markup });
    await author.api.updateMe({ name: markup });

    await openConsole('/queue');

    await expect.poll(() => page.getByText(markup).count()).toBe(2);
    expect(await page.locator('#injected').count()).toBe(0);
  });

  it('approves an appeal with a reply', async () => {
    const { author } = await createRemovalAppeal(moderator, 'It was a parody');
    await openConsole('/appeals');
    await waitForText('It was a parody');

    await clickButton('Approve');
    await getDialog().getByLabel('Reply to the user').fill('Sorry');
    await submitDialog('Approve');

    expect((await author.api.listNotices()).items[0].appeal).toEqual({ status: 'approved', response: 'Sorry' });
  });

  it('shows the size of the queue and four charts in the overview', async () => {
    await createReportCase();

    await openConsole('/');

    for (const name of ['Sign-ups', 'Posts', 'Reports', 'Queue age']) {
      await page.getByRole('region', { name }).locator('.recharts-bar-rectangle path').first().waitFor();
    }
    expect(await page.getByRole('link', { name: 'Waiting for review' }).textContent()).toBe('Waiting for review1');
  });
});
