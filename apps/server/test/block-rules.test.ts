import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { createLiveStream } from './factories/live';
import { createConversation, sendText } from './factories/messaging';
import { createUser } from './factories/users';
import { createPublishedVideo } from './factories/videos';
import { enterRoom } from './room-driver';
import { setUpTestServer } from './test-server';

setUpTestServer();

describe.each(['caller', 'peer'])('a block by the %s', (blocker) => {
  let caller, peer, video, stream;

  beforeAll(async () => {
    [caller, peer] = await Promise.all([createUser(), createUser()]);
    await createConversation(caller, peer);
    video = await createPublishedVideo({ author: peer });
    stream = await createLiveStream({ host: peer });
    await peer.api.followUser(caller.id);
    await (blocker === 'caller' ? caller.api.blockUser(peer.id) : peer.api.blockUser(caller.id));
  });

  it.each([
    ['a message', () => sendText(caller, peer)],
    ['a call', () => caller.api.startCall({ id: randomUUID(), calleeId: peer.id, kind: 'voice' })],
    ['a comment', () => caller.api.createComment(video.id, { id: randomUUID(), text: 'Hi' })],
    ['live viewing', () => enterRoom(stream.id, caller)],
    ['the profile', () => caller.api.getProfile(peer.id)],
  ])('refuses %s', async (_title, attempt) => {
    await expect(attempt()).rejects.toMatchObject({ code: 'not_found' });
  });

  it.each([
    ['For You', () => caller.api.getForYouFeed()],
    ['the live streams', () => caller.api.listLiveStreams()],
    ['search', () => caller.api.searchUsers(peer.handle)],
    ['the notifications', () => caller.api.listNotifications()],
  ])('leaves the peer out of %s', async (_title, fetchList) => {
    expect(JSON.stringify((await fetchList()).items)).not.toContain(peer.id);
  });
});
