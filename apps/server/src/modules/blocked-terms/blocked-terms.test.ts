import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { createLiveStream, visitStream } from '../../../test/factories/live';
import { createUser } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { setUpTestServer } from '../../../test/test-server';

let moderator;
let user;
let video;

function blockTerm(term: string) {
  return moderator.api.createBlockedTerm({ id: randomUUID(), term });
}

async function sendLiveComment(text: string) {
  await visitStream(user, (await createLiveStream()).id, { comments: [text] });
}

setUpTestServer();
beforeAll(async () => {
  [moderator, user] = await Promise.all([createUser({ role: 'moderator' }), createUser()]);
  video = await createPublishedVideo({ author: user });
  await Promise.all(['scam', 'Free  Coins', 'straße', '詐欺'].map(blockTerm));
});

it.each(['A SCAM!', 'scám', 'ｓｃａｍ', 'sc\u200Bam', '#scam', 'scam99', 'free\ncoins', 'STRASSE', 'これは詐欺です'])(
  'refuses the text %j',
  async (caption) => {
    await expect(user.api.updateVideo(video.id, { caption })).rejects.toMatchObject({
      code: 'blocked_term',
      data: { field: 'caption' },
    });
  },
);

it.each(['scampi', 'free gold coins', 'carefree coins', '🙂', ''])('accepts the text %j', async (caption) => {
  await expect(user.api.updateVideo(video.id, { caption })).resolves.toMatchObject({ caption });
});

it.each([
  ['a handle at sign-up', () => createUser({ handle: 'the_scam.1', name: 'Sam' })],
  ['a name at sign-up', () => createUser({ name: 'Scam Artist' })],
  ['a changed handle', () => user.api.updateMe({ handle: 'scam_2' })],
  ['a changed name', () => user.api.updateMe({ name: 'Scam Artist' })],
  ['a bio', () => user.api.updateMe({ bio: 'A scam' })],
  ['a comment', () => user.api.createComment(video.id, { id: randomUUID(), text: 'scam' })],
  ['a live comment', () => sendLiveComment('scam')],
])('refuses a term in %s', async (_description, sendText) => {
  await expect(sendText()).rejects.toMatchObject({ code: 'blocked_term' });
});

it('returns the existing term for another spelling of it', async () => {
  expect(await blockTerm(' SCÁM ')).toMatchObject({ term: 'scam' });
});

it('refuses a term without a word', async () => {
  await expect(blockTerm('!?')).rejects.toMatchObject({ code: 'validation_failed' });
});

it('accepts a word again after its term is deleted', async () => {
  const { id } = await blockTerm('pineapple');

  await moderator.api.deleteBlockedTerm(id);

  await expect(user.api.updateMe({ name: 'Pineapple' })).resolves.toMatchObject({ name: 'Pineapple' });
});
