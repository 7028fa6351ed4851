import { screen, waitFor } from '@testing-library/react-native';
import { enterText, pressAlertButton, pressControl } from '../app-driver';
import { performGesture } from '../player-driver';
import { callFactory, createUser, openAppAs } from '../real-server';

function createUsers() {
  return Promise.all([createUser({ name: 'Ana' }), createUser({ name: 'Ben' })]);
}

async function openAcceptedChat() {
  const [ana, ben] = await createUsers();
  await callFactory('createConversation', ana, ben);
  const phone = await openAppAs(ben, `/chats/${ana.id}`);
  await screen.findByLabelText('Message');
  await waitFor(() => expect(phone.realtime.isConnected()).toBe(true));
  return { ana, ben, phone, listReceivedMessages: async () => (await ana.api.listChatMessages(ben.id)).items };
}

describe('check 9: a block, for messages', () => {
  it('leaves the blocked user no way to send a message', async () => {
    const [ana, ben] = await createUsers();
    await callFactory('createConversation', ana, ben);
    await openAppAs(ana, `/chats/${ben.id}`);
    await pressControl('Chat options');
    await pressControl('Block');
    await pressAlertButton('Block');
    await screen.findByText(/^Blocked/);
    await screen.unmount();

    await openAppAs(ben, `/chats/${ana.id}`);

    await waitFor(() => {
      expect(screen.getByText('This isn’t available')).toBeOnTheScreen();
      expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
    });
  });

  it('closes the chat that the blocked user has open', async () => {
    const { ana, ben } = await openAcceptedChat();

    await ana.api.blockUser(ben.id);

    expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
  });
});

describe('check 10: a message from someone who is not followed', () => {
  async function createStrangers() {
    const [ana, ben] = await createUsers();
    await ana.api.updateMe({ privacy: { messagePermission: 'followers' } });
    return { ana, ben };
  }

  it('is listed in Requests', async () => {
    const { ana, ben } = await createStrangers();
    await openAppAs(ben, `/users/${ana.id}`);
    await pressControl('Message');
    await screen.findByPlaceholderText('Message…');
    await enterText('Message', 'Hi Ana');
    await pressControl('Send');
    await screen.findByText('Sent');
    await screen.unmount();

    await openAppAs(ana, '/inbox');
    await pressControl(/^Requests/, 'tab');

    expect(await screen.findByRole('button', { name: 'Ben, Hi Ana, 1 unread' })).toBeOnTheScreen();
  });

  it('gets its call buttons once it is accepted', async () => {
    const { ana, ben } = await createStrangers();
    await callFactory('sendText', ben, ana);
    await openAppAs(ana, `/chats/${ben.id}`);
    await screen.findByRole('button', { name: 'Accept Ben' });
    expect(screen.queryByRole('button', { name: 'Voice call' })).not.toBeOnTheScreen();

    await pressControl('Accept Ben');

    expect(await screen.findByRole('button', { name: 'Voice call' })).toBeOnTheScreen();
  });
});

describe('an accepted chat', () => {
  it('shows a message that arrives over the socket', async () => {
    const { ana, ben } = await openAcceptedChat();

    await callFactory('sendText', ana, ben, 'Are you there?');

    expect(await screen.findByText('Are you there?')).toBeOnTheScreen();
  });

  it('receives a video from the share sheet', async () => {
    const [ana, ben] = await createUsers();
    await callFactory('createConversation', ana, ben);
    await callFactory('sendText', ana, ben);
    const video = await callFactory('createPublishedVideo');
    await openAppAs(ben, `/sheets/share?videoId=${video.id}`);

    await pressControl('Send to Ana');

    await waitFor(async () =>
      expect((await ana.api.listChatMessages(ben.id)).items).toMatchObject([
        { video: { id: video.id } },
        { type: 'text' },
      ]),
    );
  });

  it('delivers a picked photo', async () => {
    const { phone, listReceivedMessages } = await openAcceptedChat();
    phone.mediaLibrary.setNextPick(await callFactory('createImage'), { type: 'image' });

    await pressControl('Send a photo or video');

    await screen.findByText('Sent');
    expect(await listReceivedMessages()).toMatchObject([{ type: 'image', width: 640, height: 480 }]);
  });

  it('delivers a voice message that is recorded by holding the button', async () => {
    const { phone, listReceivedMessages } = await openAcceptedChat();
    phone.audio.recordedDurationSec = 2;

    await performGesture('record-voice');

    await screen.findByText('Sent');
    expect(await listReceivedMessages()).toMatchObject([{ type: 'voice', durationSec: 2 }]);
  });
});
