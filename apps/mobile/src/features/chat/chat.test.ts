import { NetworkError } from '@short-video/client/http';
import { ApiError } from '@short-video/contract/errors';
import { messagingEvents, messagingRoutes } from '@short-video/contract/messaging';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Alert } from 'react-native';
import { enterText, pressControl, relaunchApp, setAppState, setConnected } from '../../../test/app-driver';
import { buildConversation, buildMessage, buildOwnMessage, me, peer } from '../../../test/messaging-builders';
import { mockList, mockRoute, openScreen, SERVER_URL } from '../../../test/mock-server';
import { performGesture } from '../../../test/player-driver';

const CHAT_PATH = `/chats/${peer.id}`;

/** `history` is a list of messages, newest first, or a function that responds with a page. */
async function openChat(history = [], conversation = buildConversation()) {
  mockRoute(messagingRoutes.getChat, () => ({ peer, conversation, permission: 'any' }));
  (Array.isArray(history) ? mockList : mockRoute)(messagingRoutes.listChatMessages, history);
  const phone = await openScreen(CHAT_PATH, me);
  const receiveMessage = jest.fn((payload) => ({ message: buildOwnMessage({ ...payload, sequence: 100 }) }));
  phone.realtime.mockEvent(messagingEvents.sendMessage, receiveMessage);
  await screen.findByLabelText('Message');
  return { ...phone, receiveMessage };
}

async function sendText(text: string) {
  await enterText('Message', text);
  await pressControl('Send');
}

function isTouchable(element) {
  return !element || (element.props.pointerEvents !== 'none' && isTouchable(element.parent));
}

/** The list ignores touches until it has scrolled to its end. */
async function pressBubble(name: string) {
  await waitFor(() => expect(isTouchable(screen.getByRole('button', { name }))).toBe(true));
  await pressControl(name);
}

async function expectSentMessage(phone, fields) {
  await waitFor(() => expect(phone.receiveMessage).toHaveBeenCalledWith(expect.objectContaining(fields)));
}

describe('sending', () => {
  it('keeps a message through a relaunch offline, and sends it after reconnecting', async () => {
    const phone = await openChat();
    await setConnected(phone, false);
    await sendText('From the tunnel');
    await relaunchApp(phone, CHAT_PATH);
    await screen.findByText('Sending…');

    await setConnected(phone, true);

    await expectSentMessage(phone, { body: 'From the tunnel' });
  });

  it('shows one bubble when the acknowledgement is lost', async () => {
    const phone = await openChat();
    phone.receiveMessage.mockRejectedValue(new NetworkError());
    await sendText('Once');
    await expectSentMessage(phone, { body: 'Once' });

    await phone.realtime.emitServerEvent(messagingEvents.messageReceived, {
      message: buildOwnMessage(phone.receiveMessage.mock.lastCall[0]),
    });

    await screen.findByText('Sent');
    expect(screen.getAllByText('Once')).toHaveLength(1);
  });

  it('sends a failed message on Retry', async () => {
    const phone = await openChat();
    phone.receiveMessage.mockRejectedValueOnce(new ApiError('request_limit_reached', 'refused'));
    await sendText('Again');
    await screen.findByText(/^Failed to send/);

    await pressControl('Retry');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('refuses text past the limit', async () => {
    await openChat();

    await enterText('Message', 'a'.repeat(2001));

    expect(screen.getByText('Use 2000 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps typed text through a relaunch', async () => {
    const phone = await openChat();
    await enterText('Message', 'Half a sent');

    await relaunchApp(phone, CHAT_PATH);

    expect(await screen.findByDisplayValue('Half a sent')).toBeOnTheScreen();
  });

  it('sends a bundled GIF by its name', async () => {
    const phone = await openChat();
    await pressControl('Emoji, GIFs and stickers');
    await pressControl('GIFs', 'tab');

    await pressControl('Hello GIF');

    await expectSentMessage(phone, { type: 'gif', body: 'hello' });
  });
});

describe('the history', () => {
  it('opens offline after a relaunch', async () => {
    const phone = await openChat([buildMessage()]);
    await screen.findByText('Hello');
    await setConnected(phone, false);

    await relaunchApp(phone, CHAT_PATH);

    expect(await screen.findByText('Hello')).toBeOnTheScreen();
  });

  it('fetches a missed message after reconnecting', async () => {
    const phone = await openChat();
    phone.realtime.disconnect();
    mockList(messagingRoutes.listChatMessages, [buildMessage({ body: 'Missed' })]);

    phone.realtime.connect();

    expect(await screen.findByText('Missed')).toBeOnTheScreen();
  });

  it('keeps a message that arrives while an older response is in flight', async () => {
    let resolvePage;
    const pagePromise = new Promise((resolve) => (resolvePage = resolve));
    const phone = await openChat(() => pagePromise);
    await phone.realtime.emitServerEvent(messagingEvents.messageReceived, {
      message: buildMessage({ sequence: 2, body: 'Newer' }),
    });

    resolvePage({ items: [buildMessage()], nextCursor: null });

    expect(await screen.findByText('Newer')).toBeOnTheScreen();
  });

  it('loads an earlier page under its day separator', async () => {
    const olderPage = {
      items: [buildMessage({ createdAt: dayjs().subtract(1, 'day').toISOString() })],
      nextCursor: null,
    };
    const newestPage = { items: [buildMessage({ sequence: 2 })], nextCursor: 'older' };
    await openChat(({ query }) => (query.cursor ? olderPage : newestPage));

    await fireEvent(await screen.findByLabelText('Messages'), 'startReached');

    expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it('is marked read up to its newest message', async () => {
    const markRead = mockRoute(messagingRoutes.markConversationRead);

    await openChat([buildMessage({ sequence: 7 })], buildConversation({ unreadCount: 1 }));

    await waitFor(() => expect(markRead).toHaveBeenCalledWith(expect.objectContaining({ body: { sequence: 7 } })));
  });

  it('shows a read receipt', async () => {
    const phone = await openChat([buildOwnMessage()]);
    const receipt = { readerId: peer.id, senderId: me.id, sequence: 1, readAt: new Date().toISOString() };
    await screen.findByText('Sent');

    await phone.realtime.emitServerEvent(messagingEvents.messagesRead, receipt);

    expect(await screen.findByText('Seen')).toBeOnTheScreen();
  });

  it('shows a shared video that the user may not see as unavailable', async () => {
    await openChat([buildMessage({ type: 'shared_video', body: null })]);

    expect(await screen.findByText('Video unavailable')).toBeOnTheScreen();
  });

  it.each([
    ['image', 'Photo', 'Full-screen photo'],
    ['video', 'Video', 'Full-screen video'],
  ])('opens an attachment of type=%s in the viewer', async (type, bubbleLabel, viewerLabel) => {
    await openChat([buildMessage({ type, mediaUrl: `${SERVER_URL}/file` })]);

    await pressBubble(bubbleLabel);

    expect(await screen.findByLabelText(viewerLabel)).toBeOnTheScreen();
  });

  it('opens the report sheet for a received message', async () => {
    await openChat([buildMessage()]);

    await pressBubble('Hello');
    await pressControl('Report');

    expect(await screen.findByRole('heading', { name: /^Report/ })).toBeOnTheScreen();
  });

  it('unsends the user’s own message', async () => {
    const message = buildOwnMessage();
    mockRoute(messagingRoutes.unsendMessage, () => Object.assign(message, { isUnsent: true, body: null }));
    await openChat([message]);

    await pressBubble('Hello');
    await pressControl('Unsend');

    expect(await screen.findByText('Message unsent')).toBeOnTheScreen();
  });
});

it('shows that the other member is typing', async () => {
  const phone = await openChat();

  await phone.realtime.emitServerEvent(messagingEvents.typingReceived, { senderId: peer.id });

  expect(screen.getByText('typing…')).toBeOnTheScreen();
});

describe('a voice message', () => {
  async function startRecording(phone, recordedDurationSec: number) {
    phone.audio.recordedDurationSec = recordedDurationSec;
    await fireEvent(screen.getByRole('button', { name: 'Record voice message' }), 'accessibilityAction');
  }

  it('is discarded by a slide to the left', async () => {
    const phone = await openChat();
    await startRecording(phone, 2);

    await performGesture('record-voice', [
      { translationX: 0 },
      { translationX: -150 },
      { translationX: -150 },
      { translationX: -150 },
    ]);

    await waitFor(() => expect(phone.audio.isRecording).toBe(false));
    expect(phone.fileSystem.listPaths()).toEqual([]);
  });

  it('is queued when it reaches 60 seconds', async () => {
    const phone = await openChat();
    await setConnected(phone, false);

    await startRecording(phone, 60);

    expect(await screen.findByRole('button', { name: 'Play voice message' })).toHaveAccessibilityValue({
      text: '1:00',
    });
  });

  it('mutes the ringtone while it is recorded', async () => {
    const phone = await openChat();

    await startRecording(phone, 2);

    expect(phone.rooms.ringtoneMuteCount).toBe(1);
  });

  it('releases the microphone in the background', async () => {
    const phone = await openChat();
    await startRecording(phone, 2);

    await setAppState('background');

    await waitFor(() => expect(phone.audio.isRecording).toBe(false));
  });

  it('explains a refused microphone permission', async () => {
    const phone = await openChat();
    phone.audio.isPermissionGranted = false;

    await startRecording(phone, 2);

    await waitFor(() => expect(Alert.alert.mock.lastCall?.[0]).toBe('Allow the microphone'));
  });

  it('resumes from where it was paused', async () => {
    const phone = await openChat([buildMessage({ type: 'voice', mediaUrl: `${SERVER_URL}/voice`, durationSec: 8 })]);
    await pressBubble('Play voice message');
    phone.audio.players[0].emitStatus({ positionSec: 2 });
    await pressControl('Pause voice message');

    await pressControl('Play voice message');

    expect(phone.audio.players).toMatchObject([{ isReleased: true }, { isPlaying: true, positionSec: 2 }]);
  });
});
