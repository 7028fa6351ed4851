import { expect, it } from 'vitest';
import { createConnectedCall } from '../factories/calls';
import { expectMediaFrom, joinInBrowser, moveToSecondServer, publishInBrowser, setUpMediaServers } from './harness';

setUpMediaServers();

it('carries H.264 video and audio in both directions of a video call', async () => {
  const { call, caller, callee } = await createConnectedCall({ kind: 'video' });

  const [callerPhone, calleePhone] = [await publishInBrowser(caller, call.id), await publishInBrowser(callee, call.id)];

  await expectMediaFrom(callerPhone, [callee]);
  await expectMediaFrom(calleePhone, [caller]);
  expect(await calleePhone.listReceptions()).toMatchObject([{ videoCodec: 'video/H264' }]);
});

it('carries audio and no video in a voice call', async () => {
  const { call, caller, callee } = await createConnectedCall({ kind: 'voice' });
  const phones = [await joinInBrowser(caller, call.id), await joinInBrowser(callee, call.id)];

  for (const phone of phones) await phone.publishMedia();

  for (const phone of phones) {
    await expect.poll(async () => (await phone.listReceptions())[0]?.audioEnergy).toBeGreaterThan(0);
    expect(await phone.listReceptions()).toMatchObject([{ framesDecoded: 0 }]);
  }
});

it('connects a relay-only call through coturn', async () => {
  const { call, caller, callee } = await createConnectedCall({ kind: 'video' });

  const callerPhone = await publishInBrowser(caller, call.id, { isRelayOnly: true });
  const calleePhone = await publishInBrowser(callee, call.id, { isRelayOnly: true });

  await expectMediaFrom(callerPhone, [callee]);
  await expectMediaFrom(calleePhone, [caller]);
  expect(await calleePhone.listReceptions()).toMatchObject([{ candidateType: 'relay' }]);
});

it('connects a call between two API servers', async () => {
  const { call, caller, callee } = await createConnectedCall({ kind: 'video' });

  const callerPhone = await publishInBrowser(caller, call.id);
  const calleePhone = await publishInBrowser(moveToSecondServer(callee), call.id);

  await expectMediaFrom(callerPhone, [callee]);
  await expectMediaFrom(calleePhone, [caller]);
});

it('restores the media in both directions after a reconnect', async () => {
  const { call, caller, callee } = await createConnectedCall({ kind: 'video' });
  const [callerPhone, calleePhone] = [await publishInBrowser(caller, call.id), await publishInBrowser(callee, call.id)];
  await expectMediaFrom(calleePhone, [caller]);
  await expectMediaFrom(callerPhone, [callee]);
  await callerPhone.setSocketConnected(false);
  await expectMediaFrom(calleePhone, []);

  await callerPhone.setSocketConnected(true);

  await expectMediaFrom(callerPhone, [callee]);
  await expectMediaFrom(calleePhone, [caller]);
  expect((await callerPhone.listStates()).slice(-2)).toEqual(['reconnecting', 'connected']);
});
