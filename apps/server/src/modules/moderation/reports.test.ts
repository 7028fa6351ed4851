import { randomUUID } from 'node:crypto';
import { reportTargetTypeSchema } from '@short-video/contract/moderation';
import { beforeAll, describe, expect, it } from 'vitest';
import { uploadBytes } from '../../../dev/signed-in-user';
import { createImage, generateMedia } from '../../../test/factories/clips';
import { createLiveStream, visitStream } from '../../../test/factories/live';
import { createChatPair, sendContent } from '../../../test/factories/messaging';
import { createReportCase, createReportTarget, sendReport, sendReports } from '../../../test/factories/moderation';
import { advanceClock, countRows, waitForJobs } from '../../../test/factories/server-state';
import { createUser } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { setUpTestServer } from '../../../test/test-server';
import { HOUR_MS } from '../../infra/clock';

const NOT_FOUND = { code: 'not_found' };
let moderator;
let viewer;

setUpTestServer();
beforeAll(async () => {
  [moderator, viewer] = await Promise.all([createUser({ role: 'moderator' }), createUser()]);
});

describe.each(reportTargetTypeSchema.options)('a report on a %s', (targetType) => {
  it('opens a case with a copy of the target', async () => {
    const { author, caseId } = await createReportCase({ targetType, text: 'Buy followers' });

    const reportCase = await moderator.api.getReportCase(caseId);

    const evidence =
      targetType === 'story' ? { videoUrl: expect.any(String) } : { text: expect.stringContaining('Buy followers') };
    expect(reportCase).toMatchObject({ targetType, author: { id: author.id }, status: 'open', evidence });
  });

  it('is refused when the caller cannot see the target', async () => {
    const { author, target } = await createReportTarget(targetType);
    await author.api.blockUser(viewer.id);

    await expect(sendReport(viewer, target)).rejects.toMatchObject(NOT_FOUND);
  });
});

describe('reporting', () => {
  it('hides the content from the reporter only', async () => {
    const { reporter, content } = await createReportCase();

    await expect(reporter.api.getVideo(content.id)).rejects.toMatchObject(NOT_FOUND);
    await expect(viewer.api.getVideo(content.id)).resolves.toMatchObject({ id: content.id });
  });

  it('refuses a video whose audience excludes the caller', async () => {
    const video = await createPublishedVideo({ audience: 'followers' });

    await expect(sendReport(viewer, { targetType: 'video', targetId: video.id })).rejects.toMatchObject(NOT_FOUND);
  });

  it('refuses a message between two other users', async () => {
    const { target } = await createReportTarget('message');

    await expect(sendReport(moderator, target)).rejects.toMatchObject(NOT_FOUND);
  });

  it.each(['message', 'user'] as const)('accepts a %s after the reporter blocks its author', async (targetType) => {
    const { author, reporter, target } = await createReportTarget(targetType);
    await reporter.api.blockUser(author.id);

    await expect(sendReport(reporter, target)).resolves.toMatchObject({ status: 'open' });
  });

  it('refuses the caller’s own content', async () => {
    const { author, target } = await createReportTarget();

    await expect(sendReport(author, target)).rejects.toMatchObject({ code: 'self_not_allowed' });
  });

  it('stores one report when a user reports a target three times concurrently', async () => {
    const { reporter, target } = await createReportTarget();

    await Promise.all([sendReport(reporter, target), sendReport(reporter, target), sendReport(reporter, target)]);

    expect(await countRows('reports', target)).toBe(1);
  });

  it('refuses an id that another user has used', async () => {
    const { reporter, target } = await createReportTarget();
    const id = randomUUID();
    await sendReport(reporter, target, { id });

    await expect(sendReport(viewer, target, { id })).rejects.toMatchObject({ code: 'id_conflict' });
  });

  it('opens a new case when an account is reported again after a dismissal', async () => {
    const { reporter, target, caseId } = await createReportCase({ targetType: 'user' });
    await moderator.api.resolveReportCase(caseId, { action: 'dismiss' });

    await expect(sendReport(reporter, target)).resolves.toMatchObject({ status: 'open' });
  });
});

describe('hiding', () => {
  it('hides content for everyone after three reporters', async () => {
    const { target } = await createReportTarget();

    await sendReports(target, 3);

    await expect(viewer.api.getVideo(target.targetId)).rejects.toMatchObject(NOT_FOUND);
  });

  it('ignores a report that is older than 24 hours', async () => {
    const { target } = await createReportCase();
    advanceClock(25 * HOUR_MS);

    await sendReports(target, 2);

    await expect(viewer.api.getVideo(target.targetId)).resolves.toMatchObject({ status: 'published' });
  });

  it('never hides an account', async () => {
    const { author, target } = await createReportTarget('user');

    await sendReports(target, 3);

    await expect(viewer.api.getProfile(author.id)).resolves.toMatchObject({ id: author.id });
  });

  it('takes a live stream off the list', async () => {
    const { target } = await createReportTarget('stream');

    await sendReports(target, 3);

    const { items } = await viewer.api.listLiveStreams();
    expect(items.map(({ id }) => id)).not.toContain(target.targetId);
  });

  it('keeps dismissed content visible when the same users report it again', async () => {
    const { reporter, target, caseId } = await createReportCase();
    const reporters = [reporter, await createUser(), await createUser()];
    await Promise.all(reporters.map((user) => sendReport(user, target)));
    await moderator.api.resolveReportCase(caseId, { action: 'dismiss' });

    await Promise.all(reporters.map((user) => sendReport(user, target)));

    await expect(viewer.api.getVideo(target.targetId)).resolves.toMatchObject({ status: 'published' });
  });
});

describe('the live comments in evidence', () => {
  async function createCommentedStream() {
    const [host, author] = await Promise.all([createUser(), createUser()]);
    const { id: streamId } = await createLiveStream({ host });
    await visitStream(author, streamId, { comments: ['Buy followers'] });
    return { host, author, streamId };
  }

  async function listCopiedComments(author) {
    const [{ evidence }] = (await moderator.api.listUserReportCases(author.id)).items;
    return evidence.liveComments;
  }

  it('are those of the reported account, latest first', async () => {
    const { author, streamId } = await createCommentedStream();
    await visitStream(viewer, streamId, { comments: ['Stop it'] });
    await visitStream(author, streamId, { comments: ['Half price'] });

    await sendReport(viewer, { targetType: 'user', targetId: author.id });

    expect(await listCopiedComments(author)).toEqual(['Half price', 'Buy followers']);
  });

  it('are copied when the host reports their author', async () => {
    const { host, author } = await createCommentedStream();

    await sendReport(host, { targetType: 'user', targetId: author.id });

    expect(await listCopiedComments(author)).toEqual(['Buy followers']);
  });

  it('exclude a stream that the reporter has not joined', async () => {
    const { author } = await createCommentedStream();

    await sendReport(viewer, { targetType: 'user', targetId: author.id });

    expect(await listCopiedComments(author)).toEqual([]);
  });

  it('exclude those from more than 24 hours ago', async () => {
    const { host, author } = await createCommentedStream();
    advanceClock(25 * HOUR_MS);

    await sendReport(host, { targetType: 'user', targetId: author.id });

    expect(await listCopiedComments(author)).toEqual([]);
  });

  it('are those of the host when the stream is reported', async () => {
    const { host, streamId } = await createCommentedStream();
    await visitStream(host, streamId, { comments: ['Send me your password'] });

    await sendReport(viewer, { targetType: 'stream', targetId: streamId });

    expect(await listCopiedComments(host)).toEqual(['Send me your password']);
  });
});

describe('evidence', () => {
  it('keeps the file of a video that its author deletes', async () => {
    const { author, content, caseId } = await createReportCase();
    const expectedBytes = await (await fetch(content.mediaUrl)).arrayBuffer();

    await author.api.deleteVideo(content.id);
    await waitForJobs();

    const { evidence } = await moderator.api.getReportCase(caseId);
    expect(await (await fetch(evidence.videoUrl)).arrayBuffer()).toEqual(expectedBytes);
  });

  it.each([
    ['image', 'image', createImage, 'imageUrl'],
    ['voice', 'audio', () => generateMedia('-f lavfi -i sine -t 1', 'voice.wav'), 'audioUrl'],
  ] as const)('keeps the file of a message with type=%s', async (type, mediaType, createBytes, urlField) => {
    const { sender, recipient } = await createChatPair();
    const uploadId = await uploadBytes(sender.api, mediaType, await createBytes());
    const message = await sendContent(sender, recipient, { type, uploadId, waveform: [0.5] });
    const expectedBytes = await (await fetch(message.mediaUrl)).arrayBuffer();

    await sendReport(recipient, { targetType: 'message', targetId: message.id });

    const [{ evidence }] = (await moderator.api.listUserReportCases(sender.id)).items;
    expect(await (await fetch(evidence[urlField])).arrayBuffer()).toEqual(expectedBytes);
  });

  it('keeps the version that each reporter saw', async () => {
    const { author, target, caseId } = await createReportCase({ text: 'Before' });
    await sendReports(target, 1);
    await author.api.updateVideo(target.targetId, { caption: 'After' });

    await sendReports(target, 1);

    const { items } = await moderator.api.listCaseReports(caseId);
    expect((await moderator.api.getReportCase(caseId)).evidence.text).toBe('Before');
    expect(items.map(({ evidence }) => evidence?.text)).toEqual([undefined, undefined, 'After']);
  });

  it('is not cached by the browser', async () => {
    const { evidence } = await moderator.api.getReportCase((await createReportCase()).caseId);

    expect((await fetch(evidence.videoUrl, { method: 'HEAD' })).headers.get('Cache-Control')).toBe('no-store');
  });

  it('refuses a file without its token', async () => {
    const { evidence } = await moderator.api.getReportCase((await createReportCase()).caseId);

    expect((await fetch(evidence.videoUrl.split('?')[0])).status).toBe(404);
  });

  it('refuses a signed URL after its holder loses the role', async () => {
    const [admin, formerModerator] = [await createUser({ role: 'admin' }), await createUser({ role: 'moderator' })];
    const { evidence } = await formerModerator.api.getReportCase((await createReportCase()).caseId);

    await admin.api.setUserRole(formerModerator.id, 'user');

    expect((await fetch(evidence.videoUrl)).status).toBe(404);
  });
});
