/** The phone's outbox and history code against the real server, under random faults. */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { NetworkError } from '@short-video/client/http';
import { addMessage } from '@short-video/client/message-pages';
import { Outbox } from '@short-video/client/outbox';
import { createRealtimeClient } from '@short-video/client/realtime-client';
import { messagingEvents } from '@short-video/contract/messaging';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createMemoryOutboxStorage } from '../../../packages/client/test/memory-outbox-storage';
import { createChatPair, createSecondDevice, listHistory } from './factories/messaging';
import { setUpTestServer } from './test-server';

setUpTestServer();

/** As in the app: a connection reloads the history, and an event is applied after the request in flight. */
function trackHistory(user, peer, realtime) {
  let pagesPromise = Promise.resolve([]);
  realtime.addConnectionListener((isConnected) => {
    if (isConnected) pagesPromise = Promise.all([user.api.listChatMessages(peer.id, { limit: 100 })]);
  });
  const applyMessage = (message) => (pagesPromise = pagesPromise.then((pages) => addMessage(pages, message)));
  realtime.addEventListener(messagingEvents.messageReceived, ({ message }) => applyMessage(message));
  const listShownIds = async () => (await pagesPromise).flatMap(({ items }) => items.map(({ id }) => id)).reverse();
  return { applyMessage, listShownIds };
}

function createDevice(user, peer) {
  const realtime = createRealtimeClient({
    getServerUrl: () => user.serverUrl,
    getSessionToken: () => user.sessionToken,
  });
  const { applyMessage, listShownIds } = trackHistory(user, peer, realtime);
  const storage = createMemoryOutboxStorage();
  const typedIds = [];
  let isOnline = true;
  let isNextAcknowledgementLost = false;
  let outbox;
  let stopSending;

  function setOnline(newValue) {
    isOnline = newValue;
    if (isOnline) realtime.connect();
    else realtime.disconnect();
    outbox.resumeSending();
  }

  async function sendEvent(event, payload) {
    const acknowledgement = await realtime.sendEvent(event, payload);
    if (!isNextAcknowledgementLost) return acknowledgement;
    isNextAcknowledgementLost = false;
    throw new NetworkError('the acknowledgement was lost');
  }

  function launchApp() {
    outbox = new Outbox({
      storage,
      realtime: { ...realtime, sendEvent },
      canAttempt: () => isOnline,
      onSent: applyMessage,
      onError: (error) => expect.unreachable(String(error)),
    });
    stopSending = outbox.startSending();
    setOnline(isOnline);
  }

  function terminateApp() {
    stopSending();
    realtime.disconnect();
  }

  const actions = {
    send: () => {
      const message = { id: randomUUID(), recipientId: peer.id, type: 'text', body: 'Hello' };
      typedIds.push(message.id);
      return outbox.enqueueMessage({ message, createdAt: new Date().toISOString() });
    },
    dropConnection: () => [false, true].forEach(setOnline),
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    loseAcknowledgement: () => (isNextAcknowledgementLost = true),
    relaunch: () => {
      terminateApp();
      launchApp();
    },
  };

  /** Goes online, presses Retry on each failed message, and returns the entries that are still stored. */
  async function flushOutbox() {
    setOnline(true);
    await Promise.all(outbox.getEntries().map(({ message }) => outbox.retryMessage(message)));
    return storage.listEntries();
  }

  launchApp();
  return { actions, typedIds, listShownIds, flushOutbox, terminateApp };
}

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.oneof(
    fc.constant('send'),
    fc.constantFrom('dropConnection', 'goOffline', 'goOnline', 'loseAcknowledgement', 'relaunch'),
  ),
  delayMs: fc.constantFrom(0, 2, 20),
});

async function runScenario(steps) {
  const { sender, recipient } = await createChatPair();
  const devices = [
    createDevice(sender, recipient),
    createDevice(await createSecondDevice(sender), recipient),
    createDevice(recipient, sender),
  ];
  try {
    for (const { deviceIndex, action, delayMs } of steps) {
      await devices[deviceIndex].actions[action]();
      await sleep(delayMs);
    }
    for (const device of devices) await expect.poll(device.flushOutbox).toEqual([]);

    const storedIds = (await listHistory(recipient, sender)).map(({ id }) => id);
    expect(storedIds).toHaveLength(steps.filter(({ action }) => action === 'send').length);
    for (const { typedIds, listShownIds } of devices) {
      expect(storedIds.filter((id) => typedIds.includes(id))).toEqual(typedIds);
      await expect.poll(listShownIds).toEqual(storedIds);
    }
  } finally {
    devices.forEach((device) => device.terminateApp());
  }
}

it('delivers every message once and in order to every device', async () => {
  const scenarioArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 40 });

  await fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), { seed: 1, numRuns: 15, endOnFailure: true });
});
