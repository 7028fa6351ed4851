import { describe, expect, it } from 'vitest';
import { uploadBytes } from '../../../dev/signed-in-user';
import { createClip, createImage, generateMedia } from '../../../test/factories/clips';
import { createChatPair, listHistory, sendContent } from '../../../test/factories/messaging';
import { waitForJobs } from '../../../test/factories/server-state';
import { createUser, insertBlock } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { server, setUpTestServer } from '../../../test/test-server';
import { getMediaUrl } from '../media/media-urls';

setUpTestServer();

async function sendPhoto() {
  const { sender, recipient } = await createChatPair();
  const uploadId = await uploadBytes(sender.api, 'image', await createImage());
  await sendContent(sender, recipient, { type: 'image', uploadId });
  const [message] = await listHistory(recipient, sender);
  return { sender, recipient, message, uploadId };
}

async function sendVoice(durationSec: number) {
  const { sender, recipient } = await createChatPair();
  const bytes = await generateMedia(`-f lavfi -i sine=sample_rate=8000 -t ${durationSec}`, 'voice.wav');
  const uploadId = await uploadBytes(sender.api, 'audio', bytes);
  return sendContent(sender, recipient, { type: 'voice', uploadId, waveform: [0, 0.5, 1] });
}

function listStoredKeys(sender) {
  return server.context.storage.listKeys(`messages/${sender.id}`);
}

describe('a photo', () => {
  it('is readable by both members', async () => {
    const { sender, recipient, message } = await sendPhoto();
    const [sentMessage] = await listHistory(sender, recipient);

    const responses = await Promise.all([fetch(message.mediaUrl), fetch(sentMessage.mediaUrl)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  it('is not readable without its token', async () => {
    const { message } = await sendPhoto();

    expect((await fetch(message.mediaUrl.split('?')[0])).status).toBe(404);
  });

  it('is not readable with a token for another user', async () => {
    const { sender } = await sendPhoto();
    const [key] = await listStoredKeys(sender);

    const response = await fetch(getMediaUrl(server.context, key, (await createUser()).id));

    expect(response.status).toBe(404);
  });

  it('is not readable after a block', async () => {
    const { sender, recipient, message } = await sendPhoto();

    await insertBlock(sender, recipient);

    expect((await fetch(message.mediaUrl)).status).toBe(404);
  });

  it('is stored once when the message is repeated', async () => {
    const { sender, recipient, message, uploadId } = await sendPhoto();

    await sendContent(sender, recipient, { id: message.id, type: 'image', uploadId });

    expect(await listStoredKeys(sender)).toHaveLength(1);
  });

  it('is deleted when it is unsent', async () => {
    const { sender, message } = await sendPhoto();

    await sender.api.unsendMessage(message.id);

    await waitForJobs();
    expect(await listStoredKeys(sender)).toEqual([]);
  });

  it('cannot be another user’s upload', async () => {
    const { sender, recipient, uploadId } = await sendPhoto();

    await expect(sendContent(recipient, sender, { type: 'image', uploadId })).rejects.toMatchObject({
      code: 'upload_not_found',
    });
  });
});

describe('a voice message', () => {
  it('has its waveform and the duration of the file', async () => {
    expect(await sendVoice(2)).toMatchObject({ waveform: [0, 0.5, 1], durationSec: 2 });
  });

  it('is refused past 60 seconds', async () => {
    await expect(sendVoice(62)).rejects.toMatchObject({ code: 'duration_too_long' });
  });
});

it('renders a video with a cover', async () => {
  const { sender, recipient } = await createChatPair();
  const uploadId = await uploadBytes(sender.api, 'video', await createClip());

  await sendContent(sender, recipient, { type: 'video', uploadId });

  await waitForJobs();
  const [{ mediaUrl, coverUrl }] = await listHistory(recipient, sender);
  const responses = await Promise.all([fetch(mediaUrl), fetch(coverUrl)]);
  expect(responses.map(({ headers }) => headers.get('Content-Type'))).toEqual(['video/mp4', 'image/jpeg']);
});

describe('a shared video', () => {
  async function shareOwnVideo(audience) {
    const { sender, recipient } = await createChatPair();
    const video = await createPublishedVideo({ author: sender, audience });
    await sendContent(sender, recipient, { type: 'shared_video', videoId: video.id });
    return { sender, recipient, video };
  }

  it('is included when the recipient may see it', async () => {
    const { sender, recipient, video } = await shareOwnVideo('everyone');

    expect(await listHistory(recipient, sender)).toMatchObject([{ video: { id: video.id } }]);
  });

  it('is left out when the recipient may not see it', async () => {
    const { sender, recipient } = await shareOwnVideo('followers');

    expect(await listHistory(recipient, sender)).toMatchObject([{ type: 'shared_video', video: null }]);
  });

  it('is left out after its deletion', async () => {
    const { sender, recipient, video } = await shareOwnVideo('everyone');

    await sender.api.deleteVideo(video.id);

    expect(await listHistory(recipient, sender)).toMatchObject([{ type: 'shared_video', video: null }]);
  });
});
