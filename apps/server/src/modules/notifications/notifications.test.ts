import { randomUUID } from 'node:crypto';
import { notificationEvents } from '@short-video/contract/notifications';
import { describe, expect, it } from 'vitest';
import { postComment } from '../../../test/factories/comments';
import {
  createChatPair,
  createSecondDevice,
  listPushes,
  recordEvents,
  registerPushToken,
  sendText,
} from '../../../test/factories/messaging';
import { advanceClock, countRows, runJob, waitForJobs } from '../../../test/factories/server-state';
import { createUser } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { connectSocket, server, setUpTestServer } from '../../../test/test-server';
import { DAY_MS, MINUTE_MS } from '../../infra/clock';
import { createNotification } from './notifications.service';
import { pushNotification } from './push.service';

setUpTestServer();

async function createRecipient() {
  const recipient = await createUser();
  return { recipient, token: await registerPushToken(recipient) };
}

async function notifyUser(recipient, fields = {}) {
  const actor = await createUser();
  await createNotification(server.context, { type: 'follow', actorId: actor.id, recipientId: recipient.id, ...fields });
  await waitForJobs();
}

async function listActivity(user) {
  return (await user.api.listNotifications()).items;
}

describe('the Activity list', () => {
  const streamId = randomUUID();

  it.each([
    [{ type: 'follow_request' }, 'asked to follow you', '/follow-requests'],
    [{ type: 'live_start', streamId, detail: 'Sunrise' }, 'went live: Sunrise', `/live/${streamId}`],
    [{ type: 'gift', detail: 'Rose' }, 'sent you a gift: Rose', '/wallet'],
    [{ type: 'moderation', actorId: null, detail: 'Your video was removed' }, 'Your video was removed', '/notices'],
  ])('gives $type its text and target', async (fields, text, targetPath) => {
    const recipient = await createUser();

    await notifyUser(recipient, fields);

    expect(await listActivity(recipient)).toMatchObject([{ text, targetPath }]);
  });

  it('quotes a comment', async () => {
    const author = await createUser();
    const video = await createPublishedVideo({ author });

    await postComment(await createUser(), video, { text: 'Great\nlight' });

    expect(await listActivity(author)).toMatchObject([
      { text: 'commented: Great light', targetPath: `/videos/${video.id}/comments` },
    ]);
  });

  it('leaves out a mention in a video that the recipient may not see', async () => {
    const [recipient, video] = [await createUser(), await createPublishedVideo({ audience: 'followers' })];

    await notifyUser(recipient, { type: 'mention', videoId: video.id });

    expect(await listActivity(recipient)).toEqual([]);
  });

  it('leaves out the recipient’s own action', async () => {
    const recipient = await createUser();

    await notifyUser(recipient, { actorId: recipient.id });

    expect(await listActivity(recipient)).toEqual([]);
  });

  it('keeps a notification unread when it is newer than the last one seen', async () => {
    const recipient = await createUser();
    await notifyUser(recipient);
    const [seenNotification] = await listActivity(recipient);
    await notifyUser(recipient);

    await recipient.api.markNotificationsRead(seenNotification.createdAt);

    expect((await recipient.api.getUnreadCounts()).activity).toBe(1);
  });

  it('drops a notification after 90 days', async () => {
    const recipient = await createUser();
    await notifyUser(recipient);
    advanceClock(91 * DAY_MS);

    await runJob('deleteOldNotifications');

    expect(await listActivity(recipient)).toEqual([]);
  });
});

describe('the likes of one video', () => {
  async function likeAsNewUser(video) {
    const liker = await createUser();
    await liker.api.likeVideo(video.id);
    await waitForJobs();
    return liker;
  }

  async function createLikedVideo() {
    const { recipient, token } = await createRecipient();
    const video = await createPublishedVideo({ author: recipient });
    return { recipient, token, video, liker: await likeAsNewUser(video) };
  }

  it('share one notification', async () => {
    const { recipient, video } = await createLikedVideo();
    await likeAsNewUser(video);

    const lastLiker = await likeAsNewUser(video);

    expect(await listActivity(recipient)).toMatchObject([
      { actor: { id: lastLiker.id }, text: 'and 2 others liked your video' },
    ]);
  });

  it('push once while the notification is unread', async () => {
    const { token, video } = await createLikedVideo();

    await likeAsNewUser(video);

    expect(await listPushes(token)).toHaveLength(1);
  });

  it('push again after the notification is read', async () => {
    const { recipient, token, video } = await createLikedVideo();
    await recipient.api.markNotificationsRead(server.clock.now().toISOString());

    await likeAsNewUser(video);

    expect(await listPushes(token)).toHaveLength(2);
  });

  it('do not push again when one user unlikes and likes', async () => {
    const { recipient, token, video, liker } = await createLikedVideo();
    await recipient.api.markNotificationsRead(server.clock.now().toISOString());
    await liker.api.unlikeVideo(video.id);

    await liker.api.likeVideo(video.id);

    expect(await listPushes(token)).toHaveLength(1);
  });
});

async function messageUser(recipient) {
  await sendText(await createUser(), recipient);
}

describe.each([
  ['follow', notifyUser],
  ['message', messageUser],
])('the delivery of a %s', (type, triggerNotification) => {
  it('uses the socket instead of a push in the foreground', async () => {
    const { recipient, token } = await createRecipient();
    const events = recordEvents(await connectSocket(recipient), notificationEvents.notificationReceived);

    await triggerNotification(recipient);

    await expect.poll(() => events).toMatchObject([{ notification: { type }, isSilent: false }]);
    expect(await listPushes(token)).toEqual([]);
  });

  it('pushes to a connected device in the background', async () => {
    const { recipient, token } = await createRecipient();
    const socket = await connectSocket(recipient);
    await socket.sendEvent(notificationEvents.setPresence, { isForeground: false });

    await triggerNotification(recipient);

    expect(await listPushes(token)).toHaveLength(1);
  });

  it('pushes to one device while another is in the foreground', async () => {
    const { recipient, token } = await createRecipient();
    await connectSocket(await createSecondDevice(recipient));

    await triggerNotification(recipient);

    expect(await listPushes(token)).toHaveLength(1);
  });

  it.each([
    [type, 0],
    ['like', 1],
  ])('with type=%s switched off gives %i push', async (disabledType, expectedCount) => {
    const { recipient, token } = await createRecipient();
    await recipient.api.disableNotificationType(disabledType);

    await triggerNotification(recipient);

    expect(await listPushes(token)).toHaveLength(expectedCount);
  });

  it('is silent in the foreground when its type is switched off', async () => {
    const { recipient } = await createRecipient();
    const events = recordEvents(await connectSocket(recipient), notificationEvents.notificationReceived);
    await recipient.api.disableNotificationType(type);

    await triggerNotification(recipient);

    await expect.poll(() => events).toMatchObject([{ isSilent: true }]);
  });
});

describe('delivery', () => {
  it('pushes once when its job runs twice', async () => {
    const { recipient, token } = await createRecipient();
    await notifyUser(recipient);
    const [notification] = await listActivity(recipient);

    await runJob('deliverNotification', { notificationId: notification.id, recipientId: recipient.id });

    expect(await listPushes(token)).toHaveLength(1);
  });

  it('keeps the push of the longest message below 4 KB', async () => {
    const { sender, recipient } = await createChatPair();
    const token = await registerPushToken(recipient);

    await sendText(sender, recipient, '👨‍👩‍👧‍👦'.repeat(2000));

    const [push] = await listPushes(token);
    expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(4096);
  });

  it('does not push a call that has stopped ringing', async () => {
    const { recipient, token } = await createRecipient();
    const notification = { type: 'call', createdAt: server.clock.now().toISOString() };
    advanceClock(MINUTE_MS);

    await pushNotification(server.context, recipient.id, notification);

    expect(await listPushes(token)).toEqual([]);
  });

  it('throws for a temporary failure of the provider, so that the job runs again', async () => {
    const { recipient, token } = await createRecipient();
    server.pushSender.resultsByToken.set(token, new Error('status=503'));
    const notification = { type: 'follow', createdAt: server.clock.now().toISOString() };

    await expect(pushNotification(server.context, recipient.id, notification)).rejects.toThrow('status=503');
  });
});

describe('a push token', () => {
  it.each([
    ['unregistered', 0],
    ['rejected', 1],
  ])('with the result %s has %i rows', async (status, expectedCount) => {
    const { recipient, token } = await createRecipient();
    server.pushSender.resultsByToken.set(token, { status, reason: 'test' });

    await notifyUser(recipient);

    expect(await countRows('pushTokens', { token })).toBe(expectedCount);
  });

  it('is deleted at sign-out', async () => {
    const { recipient, token } = await createRecipient();

    await recipient.api.deleteCurrentSession();

    expect(await countRows('pushTokens', { token })).toBe(0);
  });

  it('gets no push for the earlier account of the same phone', async () => {
    const { recipient, token } = await createRecipient();
    await (await createUser()).api.setPushToken({ platform: 'ios', token });

    await notifyUser(recipient);

    expect(await listPushes(token)).toEqual([]);
  });

  it('is refused with a path separator', async () => {
    const user = await createUser();

    await expect(user.api.setPushToken({ platform: 'ios', token: 'a/b' })).rejects.toMatchObject({
      code: 'validation_failed',
    });
  });
});
