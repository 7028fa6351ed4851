import { randomUUID } from 'node:crypto';
import { type Message, newMessageSchema } from '@short-video/contract/messaging';
import { sendMessage } from '../../src/modules/messaging/messages.service';
import { type SignedInUser, uploadBytes } from '../signed-in-user';
import { createDemoImage } from './clips/demo-media';
import type { DemoData } from './demo-data';

const WAVEFORM = Array.from({ length: 28 }, (_value, index) => 0.2 + 0.8 * Math.abs(Math.sin(index * 1.3)));

export async function seedMessaging({ server, users, videos }: DemoData): Promise<void> {
  const { maya, leo, yuki, noor, tomas, 'alexandria.montgomery_24': alexandria } = users;

  function sendContent(sender: SignedInUser, recipient: SignedInUser, content: object): Promise<Message> {
    const message = newMessageSchema.parse({ id: randomUUID(), recipientId: recipient.id, ...content });
    return sendMessage(server.context, { viewerId: sender.id, message });
  }
  const sendText = (sender: SignedInUser, recipient: SignedInUser, body: string): Promise<Message> =>
    sendContent(sender, recipient, { type: 'text', body });

  await maya.api.unfollowUser(tomas.id);
  await sendText(tomas, maya, 'Hi Maya! Which trail was that in your last video?');

  await sendText(maya, alexandria, 'I read the whole caption. All of it.');
  await sendText(alexandria, maya, 'Then you are ready for part two, which is longer and has footnotes.');

  await sendText(yuki, maya, 'こんばんは！ Night walk on Friday?');
  await sendText(maya, yuki, 'Count me in');
  await sendContent(yuki, maya, { type: 'gif', body: 'party' });
  const { conversationId, sequence } = await sendContent(maya, yuki, { type: 'sticker', body: 'sparkles' });
  await Promise.all([maya, yuki].map(({ api }) => api.markConversationRead(conversationId, sequence)));

  const video = videos.find(({ audience }) => audience === 'everyone');
  if (!video?.mediaUrl) throw new Error('the demo data has no public video');
  await sendText(maya, noor, 'Seen anything good today?');
  await sendContent(noor, maya, { type: 'shared_video', videoId: video.id });

  const photo = await createDemoImage({ foreground: 'waves', palette: 'dawn', seed: 3 });
  const soundtrack = new Uint8Array(await (await fetch(video.mediaUrl)).arrayBuffer());
  await sendText(leo, maya, 'The swell is perfect tomorrow. Sunrise shoot?');
  await sendText(maya, leo, 'Yes! Where are you thinking?');
  await sendContent(leo, maya, { type: 'image', uploadId: await uploadBytes(leo.api, 'image', photo) });
  await sendText(maya, leo, '😍');
  const uploadId = await uploadBytes(leo.api, 'audio', soundtrack);
  await sendContent(leo, maya, { type: 'voice', uploadId, waveform: WAVEFORM });
  await sendText(leo, maya, 'That’s the tune I want to use. Meet at 5:40?');
}
