import { randomUUID } from 'node:crypto';
import { callUpdateEvent, RING_TIMEOUT_MS } from '@short-video/contract/calls';
import { RECONNECT_TIMEOUT_MS } from '@short-video/contract/rooms';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createCallParties, createConnectedCall, createRingingCall } from '../../../test/factories/calls';
import {
  createSecondDevice,
  listPushes,
  recordEvents,
  registerPushToken,
  sendText,
} from '../../../test/factories/messaging';
import { advanceClock, countRows, runJob } from '../../../test/factories/server-state';
import { createUser } from '../../../test/factories/users';
import { enterRoom } from '../../../test/room-driver';
import { connectSocket, server, setUpTestServer } from '../../../test/test-server';

setUpTestServer();

function ringUser(caller, callee, id = randomUUID()) {
  return caller.api.startCall({ id, calleeId: callee.id, kind: 'voice' });
}

function findCallLog(callId: string) {
  return server.context.db
    .selectFrom('messages')
    .select(['call', 'durationSec'])
    .where('id', '=', callId)
    .executeTakeFirst();
}

describe('starting a call', () => {
  it('rings the callee over the socket', async () => {
    const { caller, callee } = await createCallParties();
    const updates = recordEvents(await connectSocket(callee), callUpdateEvent);

    const call = await ringUser(caller, callee);

    await expect.poll(() => updates).toMatchObject([{ id: call.id, status: 'ringing', peer: { id: caller.id } }]);
  });

  it('sends a push to a callee whose app is closed, who then finds the call', async () => {
    const { caller, callee } = await createCallParties();
    const pushToken = await registerPushToken(callee);

    const call = await ringUser(caller, callee);

    await expect.poll(() => listPushes(pushToken)).toHaveLength(1);
    expect(await callee.api.getIncomingCall()).toMatchObject({ call: { id: call.id } });
  });

  it('is refused while the conversation is a request', async () => {
    const [caller, callee] = await Promise.all([createUser(), createUser()]);
    await sendText(caller, callee);

    await expect(ringUser(caller, callee)).rejects.toMatchObject({ code: 'invalid_state' });
  });

  it('creates one call for a repeated request', async () => {
    const { caller, callee, call } = await createRingingCall();

    expect(await ringUser(caller, callee, call.id)).toEqual(call);
  });

  it('is refused for a busy callee, who gets a missed call', async () => {
    const { caller, callee } = await createCallParties({ callee: (await createConnectedCall()).callee });
    const callId = randomUUID();

    await expect(ringUser(caller, callee, callId)).rejects.toMatchObject({ code: 'callee_busy' });

    expect(await findCallLog(callId)).toMatchObject({ call: { status: 'missed' } });
  });

  it('is refused for a caller who is in another call', async () => {
    const { caller, callee } = await createCallParties({ caller: (await createConnectedCall()).caller });

    await expect(ringUser(caller, callee)).rejects.toMatchObject({ code: 'already_in_call' });
  });

  it('connects two users who call each other at once', async () => {
    const { caller, callee } = await createCallParties();

    const [first, second] = await Promise.all([ringUser(caller, callee), ringUser(callee, caller)]);

    expect(second.id).toBe(first.id);
    expect(await caller.api.getCall(first.id)).toMatchObject({ status: 'connected' });
  });

  it('is refused while the media server is down', async () => {
    const { caller, callee } = await createCallParties();
    server.sfuClient.setAvailable(false);
    onTestFinished(() => server.sfuClient.setAvailable(true));

    await expect(ringUser(caller, callee)).rejects.toMatchObject({ code: 'media_server_unavailable' });
  });
});

describe('answering', () => {
  it('succeeds on one of two devices', async () => {
    const { callee, call } = await createRingingCall();
    const devices = [callee, await createSecondDevice(callee)];

    const results = await Promise.allSettled(devices.map((device) => device.api.answerCall(call.id)));

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it("stops the ringing on the callee's other device", async () => {
    const { callee, call } = await createRingingCall();
    const updates = recordEvents(await connectSocket(await createSecondDevice(callee)), callUpdateEvent);

    await callee.api.answerCall(call.id);

    await expect.poll(() => updates.map(({ status }) => status)).toContain('connected');
  });

  it('is refused for the caller', async () => {
    const { caller, call } = await createRingingCall();

    await expect(caller.api.answerCall(call.id)).rejects.toMatchObject({ code: 'invalid_state' });
  });

  it('is refused for a third user', async () => {
    const { call } = await createRingingCall();

    await expect((await createUser()).api.answerCall(call.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('is refused after 45 s, although the job is late', async () => {
    const { callee, call } = await createRingingCall();

    advanceClock(RING_TIMEOUT_MS);

    await expect(callee.api.answerCall(call.id)).rejects.toMatchObject({ code: 'invalid_state' });
  });
});

describe('a ringing call', () => {
  it.each([
    {
      cause: 'the callee ends it',
      status: 'declined',
      triggerCause: ({ callee, call }) => callee.api.endCall(call.id),
    },
    { cause: 'the caller ends it', status: 'missed', triggerCause: ({ caller, call }) => caller.api.endCall(call.id) },
  ])('is logged as $status when $cause', async ({ status, triggerCause }) => {
    const ringingCall = await createRingingCall();

    await triggerCause(ringingCall);

    expect(await findCallLog(ringingCall.call.id)).toMatchObject({ call: { status } });
  });

  it('is logged as missed after 45 s', async () => {
    const { call } = await createRingingCall();

    advanceClock(RING_TIMEOUT_MS);
    await runJob('endOverdueCalls');

    expect(await findCallLog(call.id)).toMatchObject({ call: { status: 'missed' } });
  });
});

describe('a connected call', () => {
  it('is logged once with its duration when both parties hang up', async () => {
    const { caller, callee, call } = await createConnectedCall();
    advanceClock(20_000);

    const [{ durationSec }] = await Promise.all([caller.api.endCall(call.id), callee.api.endCall(call.id)]);

    expect(durationSec).toBeGreaterThanOrEqual(20);
    expect(await findCallLog(call.id)).toMatchObject({ call: { status: 'ended' }, durationSec });
  });

  it('ends when a party does not reconnect in time', async () => {
    const { caller, callee, call } = await createConnectedCall();
    await enterRoom(call.id, caller);
    await (await enterRoom(call.id, callee)).leaveRoom();

    advanceClock(RECONNECT_TIMEOUT_MS);
    await runJob('endOverdueCalls');

    expect(await caller.api.getCall(call.id)).toMatchObject({ status: 'ended' });
  });

  it('ends when one party blocks the other', async () => {
    const { caller, callee, call } = await createConnectedCall();

    await callee.api.blockUser(caller.id);

    expect(await countRows('calls', { id: call.id, status: 'ended' })).toBe(1);
  });
});
