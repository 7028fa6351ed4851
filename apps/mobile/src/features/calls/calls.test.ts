import { randomUUID } from 'node:crypto';
import { type Call, callRoutes, callUpdateEvent } from '@short-video/contract/calls';
import { messagingRoutes } from '@short-video/contract/messaging';
import { roomClientEvents, roomServerEvents } from '@short-video/contract/rooms';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Alert } from 'react-native';
import { launchApp, pressControl, setAppState, setConnected } from '../../../test/app-driver';
import { buildUser } from '../../../test/builders';
import { buildConversation } from '../../../test/messaging-builders';
import { createMockedPhone, mockList, mockRoute } from '../../../test/mock-server';
import { listSentPayloads, mockRoom, waitForCaptureCount } from '../../../test/room-driver';
import { recordSegment } from '../../../test/studio-driver';

const me = buildUser();
const peer = buildUser({ name: 'Leo' });

async function preparePhone(fields: Partial<Call> = {}) {
  const call: Call = {
    id: randomUUID(),
    callerId: peer.id,
    calleeId: me.id,
    peer,
    kind: 'video',
    status: 'ringing',
    startedAt: null,
    endedAt: null,
    durationSec: 0,
    ...fields,
  };
  const phone = await createMockedPhone(me);
  const [peerFeed] = mockRoom(phone, [peer]);
  mockRoute(callRoutes.getCall, () => call);
  mockRoute(callRoutes.getIncomingCall, () => ({
    call: call.status === 'ringing' && call.calleeId === me.id ? call : null,
  }));
  mockRoute(callRoutes.answerCall, () => Object.assign(call, { status: 'connected' }));
  const endCall = mockRoute(callRoutes.endCall, () =>
    Object.assign(call, { status: 'ended', endedAt: '', durationSec: 65 }),
  );
  const emitStatus = (status) => phone.realtime.emitServerEvent(callUpdateEvent, Object.assign(call, { status }));
  const openCallScreen = () => launchApp(phone, `/calls/${call.id}?kind=${call.kind}`);
  return { phone, call, peerFeed, endCall, emitStatus, openCallScreen };
}

async function openConnectedCall() {
  const prepared = await preparePhone({ status: 'connected' });
  await prepared.openCallScreen();
  await screen.findByLabelText('Video of Leo');
  await screen.findByLabelText('Video of Ada');
  const [capture] = prepared.phone.rooms.captures;
  const listEnabledKinds = () => capture.stream.getTracks().flatMap((track) => (track.enabled ? track.kind : []));
  return { ...prepared, capture, listEnabledKinds };
}

describe('an incoming call', () => {
  async function receiveCall() {
    const prepared = await preparePhone();
    await launchApp(prepared.phone, '/live');
    await screen.findByText('Incoming video call');
    return prepared;
  }

  it('rings over another screen, with the camera off', async () => {
    const { phone } = await receiveCall();

    await waitFor(() => expect([...phone.rooms.playingTones]).toEqual(['ringtone']));
    expect(phone.rooms.captures.size).toBe(0);
  });

  it('shows the caller after it is answered', async () => {
    await receiveCall();

    await pressControl('Answer');

    expect(await screen.findByLabelText('Video of Leo')).toBeOnTheScreen();
  });

  it('stops ringing, and joins no room, when another device answers', async () => {
    const { phone, emitStatus } = await receiveCall();

    await emitStatus('connected');

    await waitFor(() => expect(screen.queryByText('Incoming video call')).not.toBeOnTheScreen());
    expect(listSentPayloads(phone, roomClientEvents.join)).toEqual([]);
  });
});

it.each(['ended', 'declined', 'missed'])('releases a capture that starts after the call is %s', async (status) => {
  const { phone, emitStatus, openCallScreen } = await preparePhone({ callerId: me.id, calleeId: peer.id });
  let grantPermissions;
  phone.rooms.requestPermissions = () => new Promise((resolve) => (grantPermissions = () => resolve(true)));
  const addCapture = jest.spyOn(phone.rooms.captures, 'add');
  await openCallScreen();
  await waitFor(() => expect(grantPermissions).toBeDefined());
  await emitStatus(status);
  await screen.findByRole('button', { name: 'Done' });

  await act(grantPermissions);

  expect(addCapture).toHaveBeenCalledTimes(1);
  await waitForCaptureCount(phone, 0);
});

it('ends the call and explains when the permissions are refused', async () => {
  const { phone, endCall, openCallScreen } = await preparePhone({ status: 'connected' });
  phone.rooms.requestPermissions = async () => false;

  await openCallScreen();

  await waitFor(() => expect(endCall).toHaveBeenCalled());
  expect(jest.mocked(Alert.alert).mock.lastCall[0]).toBe('Allow camera and microphone');
});

it('asks for headset access only after the prompts of the capture', async () => {
  const { phone, openCallScreen } = await preparePhone({ status: 'connected' });
  let grantPermissions;
  phone.rooms.requestPermissions = () => new Promise((resolve) => (grantPermissions = () => resolve(true)));
  await openCallScreen();
  await waitFor(() => expect(grantPermissions).toBeDefined());
  const hasRequestedBeforeGrant = phone.rooms.hasRequestedHeadsetAccess;

  await act(grantPermissions);

  expect([hasRequestedBeforeGrant, phone.rooms.hasRequestedHeadsetAccess]).toEqual([false, true]);
});

describe('a call that arrives in the Studio', () => {
  async function receiveCallAfterClip() {
    const prepared = await preparePhone({ status: 'ended' });
    await launchApp(prepared.phone, '/create');
    await recordSegment();
    await prepared.emitStatus('ringing');
    return prepared;
  }

  it('has its ringtone muted', async () => {
    const { phone } = await receiveCallAfterClip();

    expect(phone.rooms.ringtoneMuteCount).toBe(1);
  });

  it('leaves the clip in the Studio', async () => {
    await receiveCallAfterClip();

    for (const name of ['Answer', 'End call', 'Done']) await pressControl(name);

    expect(await screen.findByLabelText(/^1 clip,/)).toBeOnTheScreen();
  });
});

describe('a screen that opens over a call', () => {
  it.each([
    ['/create', 'End your call to use the camera.'],
    ['/go-live', 'End your call to go LIVE.'],
    ['/live/stream-id', 'End your call to join this LIVE.'],
  ])('is replaced by a message at %s', async (path, expectedMessage) => {
    await openConnectedCall();

    await act(() => router.push(path));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('starts the camera when the call ends', async () => {
    const { emitStatus } = await openConnectedCall();
    await act(() => router.push('/create'));
    await screen.findByText('You’re on a call');

    await emitStatus('ended');

    expect(await screen.findByRole('button', { name: 'Record', disabled: false })).toBeOnTheScreen();
  });

  it('refuses to record a voice message', async () => {
    const { phone } = await openConnectedCall();
    mockRoute(messagingRoutes.getChat, () => ({ peer, conversation: buildConversation(), permission: 'any' }));
    mockList(messagingRoutes.listChatMessages, []);
    await act(() => router.push(`/chats/${peer.id}`));

    await fireEvent(await screen.findByRole('button', { name: 'Record voice message' }), 'accessibilityAction');

    expect(await screen.findByText('End your call to record a voice message.')).toBeOnTheScreen();
    expect(phone.audio.isRecording).toBe(false);
  });
});

describe('a connected call', () => {
  it('mutes the microphone and tells the room', async () => {
    const { phone, listEnabledKinds } = await openConnectedCall();

    await pressControl('Mute');

    expect(listEnabledKinds()).toEqual(['video']);
    expect(listSentPayloads(phone, roomClientEvents.setMediaState).at(-1)).toMatchObject({
      mediaState: { isMicrophoneOn: false },
    });
  });

  it('flips the camera', async () => {
    const { capture } = await openConnectedCall();

    await pressControl('Flip camera');

    expect(capture.facing).toBe('environment');
  });

  it('moves from the speaker to the earpiece', async () => {
    const { phone } = await openConnectedCall();

    await pressControl('Speaker');

    expect(phone.rooms.isSpeakerOn).toBe(false);
  });

  it('keeps its audio and turns the camera off in the background', async () => {
    const { listEnabledKinds } = await openConnectedCall();

    await setAppState('background');

    expect(listEnabledKinds()).toEqual(['audio']);
  });

  it('runs the call service in the background', async () => {
    const { phone } = await openConnectedCall();

    await setAppState('background');

    expect(phone.rooms.isCallServiceRunning).toBe(true);
  });

  it("replaces the peer's video when they turn their camera off", async () => {
    const { phone, call, peerFeed } = await openConnectedCall();

    await phone.realtime.emitServerEvent(roomServerEvents.feedUpdate, {
      roomId: call.id,
      feed: { ...peerFeed, isCameraOn: false },
    });

    expect(screen.queryByLabelText('Video of Leo')).not.toBeOnTheScreen();
  });

  it('shows a notice while offline, and then the video again', async () => {
    const { phone } = await openConnectedCall();

    await setConnected(phone, false);
    await screen.findByText('Reconnecting…');
    await setConnected(phone, true);

    expect(await screen.findByLabelText('Video of Leo')).toBeOnTheScreen();
  });

  it('releases its capture when it is hung up offline', async () => {
    const { phone } = await openConnectedCall();
    await setConnected(phone, false);

    await pressControl('End call');

    await waitForCaptureCount(phone, 0);
  });
});
