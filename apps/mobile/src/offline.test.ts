import { liveRoutes } from '@short-video/contract/live';
import { messagingRoutes } from '@short-video/contract/messaging';
import { screen } from '@testing-library/react-native';
import { launchApp, pressControl, setConnected } from '../test/app-driver';
import { buildLiveStream } from '../test/live-builders';
import { buildConversation, me, peer } from '../test/messaging-builders';
import { createMockedPhone, mockList, mockRoute, openScreen, SERVER_URL } from '../test/mock-server';
import { importClip } from '../test/post-driver';
import { mockRoom } from '../test/room-driver';

describe('without a connection', () => {
  it('a queued post uses none of its attempts', async () => {
    const phone = await openScreen('/');
    await importClip(phone, new Uint8Array(10), 'Later');
    await setConnected(phone, false);
    const requestUrls = [];
    phone.network.beforeRequest = (url) => requestUrls.push(url);

    await pressControl('Post');
    await screen.findByText('Waiting for connection');

    expect(requestUrls).not.toContain(`${SERVER_URL}/v1/uploads`);
  });

  it('Go Live shows a notice', async () => {
    await setConnected(await openScreen('/go-live'), false);

    expect(await screen.findByText(/You need a connection to go/)).toBeOnTheScreen();
  });

  it('a live room shows a notice', async () => {
    const stream = buildLiveStream({ host: peer });
    const phone = await createMockedPhone(me);
    mockRoom(phone, [peer]);
    mockRoute(liveRoutes.getLiveStream, () => stream);
    await launchApp(phone, `/live/${stream.id}`);
    await screen.findByLabelText('Video of Maya');

    await setConnected(phone, false);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });

  it('a call button shows a notice', async () => {
    mockRoute(messagingRoutes.getChat, () => ({ peer, conversation: buildConversation(), permission: 'any' }));
    mockList(messagingRoutes.listChatMessages, []);
    const phone = await openScreen(`/chats/${peer.id}`, me);
    await screen.findByLabelText('Voice call');
    await setConnected(phone, false);

    await pressControl('Voice call');

    expect(await screen.findByText(/Can’t connect/)).toBeOnTheScreen();
  });
});
