import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createLiveStream, getStoredStream } from '../../../server/test/factories/live';
import { createListing } from '../../../server/test/factories/shop';
import { createStoredTrack } from '../../../server/test/factories/sounds';
import { createUser } from '../../../server/test/factories/users';
import {
  clickButton,
  getDialog,
  getRow,
  moderator,
  openConsole,
  page,
  submitDialog,
  waitForText,
} from '../console-driver';

async function createBadgeRequest() {
  const user = await createUser();
  const request = await user.api.createBadgeRequest({ id: randomUUID(), reason: 'I am well known' });
  return { user, request };
}

function createConcept(title: string) {
  return moderator.api.createConcept({ id: randomUUID(), title, prompt: 'Film it', hashtag: 'idea' });
}

async function findConcept(title: string) {
  return (await moderator.api.listConcepts()).items.find((concept) => concept.title === title);
}

async function confirmRowAction(rowText: string, buttonName: string, successMessage: string) {
  await clickButton(buttonName, getRow(rowText));
  await clickButton(buttonName, getDialog());
  await waitForText(successMessage);
}

describe('community pages', () => {
  it('ends a live stream', async () => {
    const stream = await createLiveStream();
    await openConsole('/live-streams');

    await clickButton('End stream', getRow(stream.host.handle));
    await getDialog().getByLabel('Reason').fill('Dangerous stunt');
    await submitDialog('End stream');

    expect((await getStoredStream(stream.id)).endedAt).not.toBeNull();
  });

  it('finds a Sound and removes it', async () => {
    const sound = await createStoredTrack({ title: 'Stolen tune' });
    await openConsole('/sounds');
    await page.getByRole('searchbox').fill('stolen');

    await confirmRowAction('Stolen tune', 'Remove', 'Sound removed');

    await expect(moderator.api.getSound(sound.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('approves a badge request', async () => {
    const { user } = await createBadgeRequest();
    await openConsole('/badges');

    await clickButton('Approve', getRow(user.handle));

    await waitForText('Badge approved');
    expect(await user.api.getMe()).toMatchObject({ verified: true });
  });

  it('revokes a badge', async () => {
    const { user, request } = await createBadgeRequest();
    await moderator.api.decideBadgeRequest(request.id, 'approved');
    await openConsole('/badges');
    await page.getByText('Approved').click();

    await confirmRowAction(user.handle, 'Revoke badge', 'Badge revoked');

    expect(await user.api.getMe()).toMatchObject({ verified: false });
  });

  it('blocks a term and unblocks it', async () => {
    await openConsole('/blocked-terms');
    await page.getByLabel('Word or phrase').fill('free coins');
    await clickButton('Block term');

    await clickButton('Unblock', getRow('free coins'));

    await waitForText('No terms are blocked');
    const { items } = await moderator.api.listAuditEntries({ limit: 2 });
    expect(items.map(({ action }) => action)).toEqual(['term_unblocked', 'term_blocked']);
  });

  it('creates a concept with a Sound', async () => {
    const sound = await createStoredTrack({ title: 'Morning loop' });
    await openConsole('/concepts');

    await clickButton('New concept');
    await getDialog().getByLabel('Title').fill('First light');
    await getDialog().getByLabel('Prompt').fill('Film your sunrise');
    await getDialog().getByLabel('Hashtag').fill('Sunrise');
    await getDialog().getByLabel('Sound').fill('morning');
    await page.getByRole('option', { name: 'Morning loop' }).click();
    await submitDialog('Save');

    expect(await findConcept('First light')).toMatchObject({ hashtag: 'sunrise', sound: { id: sound.id } });
  });

  it('edits a concept', async () => {
    const { id } = await createConcept('Old title');
    await openConsole('/concepts');

    await clickButton('Edit', getRow('Old title'));
    await getDialog().getByLabel('Title').fill('New title');
    await submitDialog('Save');

    expect(await findConcept('New title')).toMatchObject({ id });
  });

  it('deletes a concept', async () => {
    await createConcept('Stale idea');
    await openConsole('/concepts');

    await confirmRowAction('Stale idea', 'Delete', 'Concept deleted');

    expect(await findConcept('Stale idea')).toBeUndefined();
  });

  it('features a listing', async () => {
    const { id } = await createListing(await createUser(), { title: 'Enamel mug' });
    await openConsole('/listings');

    await clickButton('Feature', getRow('Enamel mug'));

    await waitForText('Stop featuring');
    expect((await moderator.api.listFeaturedListings()).items).toMatchObject([{ id }]);
  });
});
