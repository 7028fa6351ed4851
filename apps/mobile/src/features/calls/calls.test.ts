import { randomUUID } from 'node:crypto';
import { type Call, callRoutes, callUpdateEvent } from '@short-video/contract/calls';
import { roomClientEvents, roomServerEvents } from '@short-video/contract/rooms';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { launchApp, pressControl, setAppState, setConnected } from '../../../test/app-driver';
import { buildUser } from '../../../test/builders';
import { createMockedPhone, mockRoute } from '../../../test/mock-server';
import { listSentPayloads, mockRoom, waitForCaptureCount } from '../../../test/room-driver';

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
