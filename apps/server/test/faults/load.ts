import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { isTransientError } from '@short-video/client/http';
import { messagingEvents } from '@short-video/contract/messaging';
import { expect, onTestFinished } from 'vitest';
import { createClip } from '../factories/clips';
import { connectSocket } from '../test-server';

export const PACK_COINS = 10_000;
export const GIFT_COINS = 2;
const SENDER_COUNT = 4;
const RETRY_DELAY_MS = 200;
const MAX_WRITE_INTERVALS_MS = { messages: 600, giftSends: 600, videos: 4000 };

async function createWriters(sender, recipient) {
  const socket = await connectSocket(sender);
  const clip = await createClip();
  const source = { byteCount: clip.length, readChunk: async (offset) => clip.subarray(offset, offset + 20_000) };
  return {
    messages: (id) =>
      socket.sendEvent(messagingEvents.sendMessage, { id, recipientId: recipient.id, type: 'text', body: 'Hi' }),
    giftSends: (id) => sender.api.sendGift({ id, giftId: 'rose', toId: recipient.id }),
    videos: async (id) => {
      await sender.api.uploadFile({ id, mediaType: 'video', source });
      await sender.api.createVideo({
        id,
        caption: '#load',
        editSpec: { segments: [{ uploadId: id, speedFactor: 1 }] },
      });
    },
  };
}

/**
 * Sends posts, messages and gifts through nginx. As the app does, it repeats a write with the same id after a
 * transient error. Any other error fails the test.
 */
export async function startLoad(cluster) {
  const abortController = new AbortController();
  setMaxListeners(0, abortController.signal);
  onTestFinished(() => abortController.abort());
  const pause = (durationMs: number) => sleep(durationMs, undefined, { signal: abortController.signal });
  let isStopping = false;
  let retryCount = 0;

  async function writeUntilAcknowledged(write, id: string) {
    try {
      await write(id);
    } catch (error) {
      if (!isTransientError(error)) throw error;
      retryCount += 1;
      await pause(RETRY_DELAY_MS);
      await writeUntilAcknowledged(write, id);
    }
  }

  async function writeRepeatedly(write, maxIntervalMs: number, acknowledgedIds: string[]) {
    while (!isStopping) {
      const id = randomUUID();
      await writeUntilAcknowledged(write, id);
      acknowledgedIds.push(id);
      await pause(maxIntervalMs * Math.random());
    }
  }

  const senders = [];
  const loops = [];
  for (let index = 0; index < SENDER_COUNT; index += 1) {
    const [user, recipient] = await cluster.createFriends();
    await cluster.buyCoins(user, PACK_COINS);
    const acknowledgedIds = { messages: [], giftSends: [], videos: [] };
    senders.push({ user, acknowledgedIds });
    for (const [table, write] of Object.entries(await createWriters(user, recipient))) {
      loops.push(writeRepeatedly(write, MAX_WRITE_INTERVALS_MS[table], acknowledgedIds[table]));
    }
  }
  const completion = Promise.all(loops);

  const countWrites = () =>
    senders.flatMap(({ acknowledgedIds }) => Object.values(acknowledgedIds).map((ids) => ids.length));
  return {
    senders,
    waitForRetries: (count: number) => expect.poll(() => retryCount).toBeGreaterThanOrEqual(retryCount + count),
    /** Resolves when every sender has had one more write of each kind acknowledged. */
    waitForProgress: () => {
      const previousCounts = countWrites();
      const hasProgressed = () => countWrites().every((count, index) => count > previousCounts[index]);
      return Promise.race([completion, expect.poll(hasProgressed).toBe(true)]);
    },
    stopLoad: () => {
      isStopping = true;
      return completion;
    },
  };
}
