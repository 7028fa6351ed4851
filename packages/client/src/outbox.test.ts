import { ApiError } from '@short-video/contract/errors';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createMemoryOutboxStorage } from '../test/memory-outbox-storage';
import { NetworkError } from './http';
import { Outbox } from './outbox';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startOutbox(options = {}) {
  const sentIds = [];
  const sendEvent = vi.fn(async (_event, message) => ({ message }));
  const outbox = new Outbox({
    storage: createMemoryOutboxStorage(),
    realtime: { sendEvent, addConnectionListener: () => () => undefined },
    canAttempt: () => true,
    onSent: ({ id }) => sentIds.push(id),
    ...options,
  });
  const stopSending = outbox.startSending();

  async function enqueueMessages(...messages) {
    await Promise.all(messages.map((fields) => outbox.enqueueMessage({ message: { recipientId: 'maya', ...fields } })));
    await vi.runAllTimersAsync();
  }
  const listStatuses = () => outbox.getEntries().map(({ status }) => status);
  return { outbox, sendEvent, sentIds, stopSending, enqueueMessages, listStatuses };
}

it('fails a message after 3 retries', async () => {
  const { sendEvent, enqueueMessages, listStatuses } = startOutbox();
  sendEvent.mockRejectedValue(new NetworkError());

  await enqueueMessages({ id: 'first' });

  expect(sendEvent).toHaveBeenCalledTimes(4);
  expect(listStatuses()).toEqual(['failed']);
});

it('makes no attempt while offline', async () => {
  const { sendEvent, enqueueMessages, listStatuses } = startOutbox({ canAttempt: () => false });

  await enqueueMessages({ id: 'first' });

  expect(sendEvent).not.toHaveBeenCalled();
  expect(listStatuses()).toEqual(['sending']);
});

it('sends nothing that it could not store', async () => {
  const storage = { ...createMemoryOutboxStorage(), saveEntry: () => Promise.reject(new Error('disk is full')) };
  const { sendEvent, enqueueMessages } = startOutbox({ storage });

  await expect(enqueueMessages({ id: 'first' })).rejects.toThrow('disk is full');

  expect(sendEvent).not.toHaveBeenCalled();
});

it('keeps the order when the later of two failed messages is retried', async () => {
  const { outbox, sendEvent, sentIds, enqueueMessages } = startOutbox();
  sendEvent.mockRejectedValue(new NetworkError());
  await enqueueMessages({ id: 'first' }, { id: 'second' });
  sendEvent.mockReset();

  await outbox.retryMessage({ id: 'second', recipientId: 'maya' });

  await vi.runAllTimersAsync();
  expect(sentIds).toEqual(['first', 'second']);
});

it('sends a failed message before a new one', async () => {
  const { sendEvent, sentIds, enqueueMessages } = startOutbox();
  sendEvent.mockRejectedValue(new NetworkError());
  await enqueueMessages({ id: 'first' });
  sendEvent.mockReset();

  await enqueueMessages({ id: 'second' });

  expect(sentIds).toEqual(['first', 'second']);
});

it('continues past a message that the server refuses', async () => {
  const { outbox, sendEvent, enqueueMessages } = startOutbox();
  sendEvent.mockRejectedValueOnce(new ApiError('request_text_only', 'refused'));

  await enqueueMessages({ id: 'first' }, { id: 'second' });

  expect(outbox.getEntries()).toMatchObject([
    { message: { id: 'first' }, status: 'failed', errorCode: 'request_text_only' },
  ]);
});

it('lets a slow attachment delay only its own conversation', async () => {
  const { sentIds, enqueueMessages } = startOutbox({ uploadAttachment: () => new Promise(() => undefined) });

  await enqueueMessages({ id: 'photo', uploadId: 'upload' }, { id: 'toMaya' }, { id: 'toLeo', recipientId: 'leo' });

  expect(sentIds).toEqual(['toLeo']);
});

it('does not send an attachment whose upload ends after a sign-out', async () => {
  const { sendEvent, stopSending, enqueueMessages } = startOutbox({ uploadAttachment: async () => stopSending() });

  await enqueueMessages({ id: 'photo', uploadId: 'upload' });

  expect(sendEvent).not.toHaveBeenCalled();
});
