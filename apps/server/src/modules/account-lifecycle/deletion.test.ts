import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';
import { joinRoomAs } from '../../../dev/room-participant';
import { createUserWithHistory } from '../../../test/factories/account-history';
import { createLiveStream, getStoredStream } from '../../../test/factories/live';
import { createConversation, createSecondDevice } from '../../../test/factories/messaging';
import { attemptSignIn } from '../../../test/factories/moderation';
import { advanceClock, countRows, runJob, waitForJobs } from '../../../test/factories/server-state';
import { findUserTraces, listMediaFiles, listUserReferences } from '../../../test/factories/user-traces';
import { createUser, markSuspended } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { connectSocket, server, setUpTestServer } from '../../../test/test-server';
import { DAY_MS } from '../../infra/clock';
import { verifyLedger } from '../ledger/ledger.service';
import { MEDIA_COLLECTIONS } from '../media/media-keys';
import { listUploadIds } from './deletion.repository';

setUpTestServer();

const requestDeletion = ({ api, handle }) => api.requestDeletion(handle);

async function runPurgeAfterDays(dayCount: number) {
  advanceClock(dayCount * DAY_MS);
  await runJob('purgeDeletedAccounts');
  // Delays use the clock of the database, by which the days have not passed.
  await sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())
  `.execute(server.context.db);
  await waitForJobs();
}

describe('a deletion request', () => {
  it('is refused with another handle', async () => {
    const { api } = await createUser();

    await expect(api.requestDeletion('someone')).rejects.toMatchObject({ code: 'confirmation_mismatch' });
  });

  it('accepts the handle as people type it', async () => {
    const { api } = await createUser({ handle: 'ada' });

    await expect(api.requestDeletion(' @Ada ')).resolves.toBeUndefined();
  });

  it('closes the socket of another device', async () => {
    const user = await createUser();
    const socket = await connectSocket(await createSecondDevice(user));

    await requestDeletion(user);

    await expect.poll(socket.isConnected).toBe(false);
  });

  it('hides the media of the user at once', async () => {
    const author = await createUser();
    const { mediaUrl } = await createPublishedVideo({ author });

    await requestDeletion(author);

    expect((await fetch(mediaUrl)).status).toBe(404);
  });

  it('ends the stream of the user', async () => {
    const host = await createUser();
    const stream = await createLiveStream({ host });

    await requestDeletion(host);

    expect((await getStoredStream(stream.id)).endedAt).not.toBeNull();
  });

  it('ends the call of the user', async () => {
    const [caller, callee] = await Promise.all([createUser(), createUser()]);
    await createConversation(caller, callee);
    const call = await caller.api.startCall({ id: randomUUID(), calleeId: callee.id, kind: 'voice' });
    await callee.api.answerCall(call.id);

    await requestDeletion(caller);

    expect(await countRows('calls', { id: call.id, status: 'ended' })).toBe(1);
  });

  it('purges nothing on day 29', async () => {
    const user = await createUser();
    await requestDeletion(user);

    await runPurgeAfterDays(29);

    expect(await countRows('users', { id: user.id })).toBe(1);
  });
});

describe('a cancellation', () => {
  it('leaves the old session tokens revoked', async () => {
    const user = await createUser();
    await requestDeletion(user);

    await attemptSignIn(user);

    await expect(user.api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('does not lift a suspension', async () => {
    const user = await createUser();
    await requestDeletion(user);
    await markSuspended(user);

    await expect(attemptSignIn(user)).rejects.toMatchObject({ code: 'account_suspended' });
  });
});

describe('the purge', () => {
  let user, peer, peerContent, filesBefore: string[], uploadIds: string[];
  const unfilledColumns = [];

  beforeAll(async () => {
    ({ user, peer, peerContent } = await createUserWithHistory());
    const { realtime } = await joinRoomAs(user, (await createLiveStream({ host: user })).id);
    for (const { tableName, columnName } of await listUserReferences()) {
      if ((await countRows(tableName, { [columnName]: user.id })) === 0)
        unfilledColumns.push(`${tableName}.${columnName}`);
    }
    filesBefore = await listMediaFiles();
    uploadIds = await listUploadIds(server.context, user.id);

    await requestDeletion(user);
    realtime.disconnect();
    await runPurgeAfterDays(31);
  });

  it('is tested with a row for every foreign key to users', () => {
    expect(unfilledColumns, 'fill these in createUserWithHistory, and consider them for the export').toEqual([]);
  });

  it.each(MEDIA_COLLECTIONS)('is tested with a file in %s', (collection) => {
    expect(filesBefore).toContainEqual(expect.stringContaining(`${collection}/${user.id}/`));
  });

  it('has an index for every foreign key to users', async () => {
    expect((await listUserReferences()).filter(({ isIndexed }) => !isIndexed)).toEqual([]);
  });

  it('leaves no row or file with the id, handle or email address of the user', async () => {
    expect(await findUserTraces(user)).toEqual([]);
  });

  it('leaves no source file or partial upload', async () => {
    const files = await listMediaFiles();

    expect(files.filter((key) => uploadIds.some((id) => key.includes(id)))).toEqual([]);
  });

  it('leaves no voice message that the user received', async () => {
    expect(await server.context.storage.listKeys(`messages/${peer.id}`)).toEqual([]);
  });

  it("keeps another user's media", async () => {
    expect((await fetch(peerContent.video.mediaUrl, { method: 'HEAD' })).status).toBe(200);
  });

  it("corrects the counters of another user's video", async () => {
    const { counts } = await peer.api.getVideo(peerContent.video.id);

    expect(counts).toEqual({ views: 0, likes: 0, saves: 0, shares: 0, comments: 1 });
  });

  it.each([
    ['userStats', () => ({ userId: peer.id, followerCount: 0, followingCount: 0, likeCount: 0 })],
    ['comments', () => ({ id: peerContent.comment.id, likeCount: 0, replyCount: 0 })],
    ['stories', () => ({ id: peerContent.story.id, viewCount: 0 })],
    ['liveStreams', () => ({ hostId: peer.id, totalViewerCount: 0, commentCount: 0 })],
  ])("corrects another user's counters in %s", async (table, getExpectedRow) => {
    expect(await countRows(table, getExpectedRow())).toBe(1);
  });

  it("keeps the earnings from the user's gifts", async () => {
    expect((await peer.api.getWallet()).earnedCoins).toBe(1000);
  });

  it('keeps the ledger balanced', async () => {
    expect(await verifyLedger(server.context)).toEqual([]);
  });

  it('keeps the audit entries, without their link to the user', async () => {
    const entries = await server.context.db.selectFrom('auditEntries').select(['actorId', 'userId']).execute();

    expect(entries).toContainEqual({ actorId: null, userId: expect.any(String) });
    expect(entries).toContainEqual({ actorId: expect.any(String), userId: null });
  });

  it('frees the email address for a new account', async () => {
    expect(await attemptSignIn(user)).toHaveProperty('signupToken');
  });
});
