import { randomUUID } from 'node:crypto';
import { battleRoutes, battleUpdateEvent } from '@short-video/contract/battles';
import { ApiError } from '@short-video/contract/errors';
import { liveRoutes } from '@short-video/contract/live';
import { liveClientEvents, liveServerEvents } from '@short-video/contract/live-activity';
import { liveViewerRoutes, liveViewerUpdateEvent } from '@short-video/contract/live-viewers';
import { roomClientEvents, roomServerEvents } from '@short-video/contract/rooms';
import { screen, waitFor } from '@testing-library/react-native';
import { enterText, launchApp, pressControl, setAppState } from '../../../test/app-driver';
import { buildUser } from '../../../test/builders';
import { buildBattle, buildLiveStream } from '../../../test/live-builders';
import { createMockedPhone, mockError, mockList, mockRoute, openScreen } from '../../../test/mock-server';
import { listSentPayloads, mockRoom, waitForCaptureCount } from '../../../test/room-driver';

const me = buildUser();
const maya = buildUser({ name: 'Maya' });
const leo = buildUser({ name: 'Leo' });
const opponentStream = buildLiveStream({ host: leo });

/** `host: me` opens the room as its host. */
async function openRoom({ host = maya, viewer = me, otherPublishers = [], ...fields } = {}) {
  const stream = buildLiveStream({ host, ...fields });
  const phone = await createMockedPhone(viewer);
  mockRoom(phone, host === me ? otherPublishers : [host, ...otherPublishers]);
  mockRoute(liveRoutes.getLiveStream, ({ params }) => (params.id === stream.id ? stream : opponentStream));
  await launchApp(phone, `/live/${stream.id}`);
  await screen.findByLabelText(`Video of ${host.name}`);

  const { emitServerEvent } = phone.realtime;
  return {
    phone,
    stream,
    emitGuestState: (guestState) =>
      emitServerEvent(liveViewerUpdateEvent, {
        ...Object.assign(stream, { guestState }),
        streamId: stream.id,
        user: me,
      }),
    emitBattle: (battle) => emitServerEvent(battleUpdateEvent, Object.assign(stream, { battle }).battle),
  };
}

describe('Go Live', () => {
  it('keeps the title and shows a notice while the media server is down', async () => {
    mockError(liveRoutes.startLiveStream, 'media_server_unavailable');
    await openScreen('/go-live');
    await enterText('Title', 'Sunrise walk');

    await pressControl('Go LIVE');

    expect(await screen.findByText(/LIVE and calls aren’t available/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sunrise walk');
  });

  it('explains a refused permission, and shows the preview after a retry', async () => {
    const phone = await createMockedPhone(me);
    phone.rooms.requestPermissions = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true);
    await launchApp(phone, '/go-live');
    await screen.findByText('Allow camera and microphone');

    await pressControl('Try again');

    expect(await screen.findByLabelText('Video of Ada')).toBeOnTheScreen();
  });
});

describe('a viewer', () => {
  it('sees the comments, cheers and likes of a batch', async () => {
    const { phone, stream } = await openRoom();
    const newComments = ['comment', 'cheer'].map((type) => ({
      id: type,
      type,
      author: leo,
      isSubscriber: false,
      text: 'Hello',
    }));

    await phone.realtime.emitServerEvent(liveServerEvents.activity, {
      ...Object.assign(stream, { likes: 5 }),
      streamId: stream.id,
      newComments,
    });

    expect(await screen.findByText('5 likes')).toBeOnTheScreen();
    expect(screen.getByText('Hello')).toBeOnTheScreen();
    expect(screen.getByText('cheered for the host')).toBeOnTheScreen();
  });

  it('sees a gift that someone else sends', async () => {
    const { phone, stream } = await openRoom();
    const gift = { id: 'rose', name: 'Rose', coinCost: 2, animation: 'pop' };

    await phone.realtime.emitServerEvent(liveServerEvents.gift, {
      id: randomUUID(),
      streamId: stream.id,
      sender: leo,
      gift,
    });

    expect(screen.getByLabelText('Leo sent Rose')).toBeOnTheScreen();
  });

  it('sends the likes that they tap during one request in the next', async () => {
    const { phone } = await openRoom();
    let acknowledge;
    phone.realtime.mockEvent(liveClientEvents.like, () => new Promise((resolve) => (acknowledge = resolve)));

    for (let tapCount = 0; tapCount < 3; tapCount += 1) await pressControl('Like');
    acknowledge();

    expect(screen.getByText('3 likes')).toBeOnTheScreen();
    await waitFor(() =>
      expect(listSentPayloads(phone, liveClientEvents.like)).toMatchObject([{ count: 1 }, { count: 2 }]),
    );
  });

  it('gets their text back when a comment is refused', async () => {
    const { phone } = await openRoom();
    phone.realtime.mockEvent(liveClientEvents.comment, () => Promise.reject(new ApiError('rate_limited', '')));
    await enterText('Comment', 'Hello');

    await pressControl('Send comment');

    await screen.findByText(/going too fast/);
    expect(await screen.findByDisplayValue('Hello')).toBeOnTheScreen();
  });

  it.each([
    { reason: 'ended', notice: 'This LIVE has ended' },
    { reason: 'removed', notice: 'You can’t watch this LIVE any more' },
  ])('is told when the room closes with reason=$reason', async ({ reason, notice }) => {
    const { phone, stream } = await openRoom();

    await phone.realtime.emitServerEvent(roomServerEvents.close, { roomId: stream.id, reason });

    expect(await screen.findByText(notice)).toBeOnTheScreen();
  });
});

describe('a guest', () => {
  it('starts their camera only after they accept', async () => {
    const setGuestState = mockRoute(liveViewerRoutes.setGuestState);
    const { phone, emitGuestState } = await openRoom({ guestState: 'invited' });
    expect(phone.rooms.captures.size).toBe(0);

    await pressControl('Join');
    await waitFor(() => expect(setGuestState.mock.lastCall?.[0].body).toEqual({ state: 'accepted' }));
    await emitGuestState('accepted');

    await waitFor(() => expect(listSentPayloads(phone, roomClientEvents.publish)).toHaveLength(1));
  });

  it('does not start their camera for an acceptance from an earlier visit', async () => {
    const { phone } = await openRoom({ guestState: 'accepted' });

    expect(screen.getByRole('button', { name: 'Join' })).toBeOnTheScreen();
    expect(phone.rooms.captures.size).toBe(0);
  });

  it('gets no invitation prompt as a teen', async () => {
    await openRoom({ viewer: buildUser({ ageBand: 'teen' }), guestState: 'invited' });

    expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
  });

  it('releases their camera when the host removes them', async () => {
    mockRoute(liveViewerRoutes.setGuestState);
    const { phone, emitGuestState } = await openRoom({ guestState: 'accepted' });
    await pressControl('Join');
    await waitForCaptureCount(phone, 1);

    await emitGuestState('none');

    await waitForCaptureCount(phone, 0);
  });
});

describe('the host', () => {
  it('releases camera and microphone in the background, and starts them again on return', async () => {
    const { phone } = await openRoom({ host: me });

    await setAppState('background');
    await waitForCaptureCount(phone, 0);
    await setAppState('active');

    await waitForCaptureCount(phone, 1);
  });

  it('approves a request with an invitation', async () => {
    mockList(liveViewerRoutes.listLiveGuests, [{ user: leo, guestState: 'requested', isMuted: false }]);
    const setGuestState = mockRoute(liveViewerRoutes.setGuestState);
    await openRoom({ host: me });

    await pressControl('Guests and viewers, 1 request');
    await pressControl('Accept Leo');

    await waitFor(() =>
      expect(setGuestState.mock.lastCall?.[0]).toMatchObject({
        params: { userId: leo.id },
        body: { state: 'invited' },
      }),
    );
  });

  it('mutes the author of a comment', async () => {
    mockList(liveRoutes.listLiveComments, [
      { id: '1', type: 'comment', author: leo, isSubscriber: false, text: 'Boring' },
    ]);
    const muteViewer = mockRoute(liveViewerRoutes.muteLiveViewer);
    await openRoom({ host: me });

    await pressControl(/Boring/);
    await pressControl('Mute comments');

    await waitFor(() => expect(muteViewer.mock.lastCall?.[0].params.userId).toBe(leo.id));
  });

  it('invites another host to a battle', async () => {
    mockList(liveRoutes.listLiveStreams, [opponentStream]);
    const { stream } = await openRoom({ host: me });
    const inviteToBattle = mockRoute(battleRoutes.inviteToBattle, () =>
      buildBattle(stream, opponentStream, { status: 'invited' }),
    );

    await pressControl('Start a battle');
    await pressControl('Invite Leo');

    await waitFor(() => expect(inviteToBattle.mock.lastCall?.[0].body.opponentStreamId).toBe(opponentStream.id));
  });
});

describe('a battle', () => {
  it("shows both hosts and the timer, with the score of the viewer's side first", async () => {
    const { stream, emitBattle } = await openRoom({ otherPublishers: [leo] });

    await emitBattle(buildBattle(opponentStream, stream, { scoreA: 2, scoreB: 50 }));

    expect(await screen.findByLabelText('Score: 50 to 2')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Video of Leo')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent(/^[45]:\d\d$/);
  });

  it('shows its winner, although an earlier update arrives late', async () => {
    const { phone, stream, emitBattle } = await openRoom();
    const battle = buildBattle(stream, opponentStream, { scoreA: 50 });

    await emitBattle({ ...battle, status: 'ended', winner: 'A' });
    await phone.realtime.emitServerEvent(battleUpdateEvent, battle);

    expect(await screen.findByLabelText('Maya wins')).toBeOnTheScreen();
  });
});
