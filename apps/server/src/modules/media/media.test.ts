import { describe, expect, it } from 'vitest';
import { advanceClock } from '../../../test/factories/server-state';
import { createUser, insertBlock, markSuspended } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { setUpTestServer } from '../../../test/test-server';
import { DAY_MS } from '../../infra/clock';

setUpTestServer();

async function getStatus(url: string) {
  return (await fetch(url, { method: 'HEAD' })).status;
}

describe('a public URL', () => {
  it('serves a byte range without a header for authorization', async () => {
    const { mediaUrl } = await createPublishedVideo();

    const response = await fetch(mediaUrl, { headers: { Range: 'bytes=4-7' } });

    expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
  });

  it.each([
    ['the post is deleted', (author, video) => author.api.deleteVideo(video.id)],
    ['the audience is narrowed', (author, video) => author.api.updateVideo(video.id, { audience: 'followers' })],
    ['the author is suspended', (author) => markSuspended(author)],
  ])('responds with 404 after %s', async (_title, withdrawVideo) => {
    const author = await createUser();
    const video = await createPublishedVideo({ author });

    await withdrawVideo(author, video);

    expect(await getStatus(video.mediaUrl)).toBe(404);
  });
});

describe('a signed URL', () => {
  async function createSignedMediaUrl() {
    const [author, follower] = [await createUser(), await createUser()];
    await follower.api.followUser(author.id);
    const video = await createPublishedVideo({ author, audience: 'followers' });
    const { mediaUrl, coverUrl } = await follower.api.getVideo(video.id);
    return { author, follower, mediaUrl, coverUrl };
  }

  it('serves the file', async () => {
    expect(await getStatus((await createSignedMediaUrl()).mediaUrl)).toBe(200);
  });

  it('responds with 404 without its token', async () => {
    const { mediaUrl } = await createSignedMediaUrl();

    expect(await getStatus(mediaUrl.split('?')[0])).toBe(404);
  });

  it('responds with 404 for the token of another file', async () => {
    const { mediaUrl, coverUrl } = await createSignedMediaUrl();

    expect(await getStatus(mediaUrl.split('?')[0] + new URL(coverUrl).search)).toBe(404);
  });

  it.each([
    ['a block', ({ author, follower }) => insertBlock(author, follower)],
    ['an unfollow', ({ author, follower }) => follower.api.unfollowUser(author.id)],
    ["the viewer's suspension", ({ follower }) => markSuspended(follower)],
    ['two days', () => advanceClock(2 * DAY_MS)],
  ])('responds with 404 after %s', async (_title, revokeAccess) => {
    const fixture = await createSignedMediaUrl();

    await revokeAccess(fixture);

    expect(await getStatus(fixture.mediaUrl)).toBe(404);
  });
});
