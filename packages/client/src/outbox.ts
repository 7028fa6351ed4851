import { ApiError, type ErrorCode } from '@short-video/contract/errors';
import { type Message, messagingEvents, type NewMessage } from '@short-video/contract/messaging';
import { isTransientError } from './http';
import type { RealtimeClient, Unsubscribe } from './realtime-client';

/** One wait before each retry. Together they outlast several reconnection attempts of the socket. */
const RETRY_DELAYS_MS = [2000, 6000, 15_000];

export interface OutboxEntry {
  message: NewMessage;
  /** By the phone's clock, and for display only. */
  createdAt: string;
  /** For display until the server has the message. */
  attachment?: Partial<Pick<Message, 'width' | 'height' | 'durationSec'>>;
  status: 'sending' | 'failed';
  /** Set when a failure is not transient. */
  errorCode?: ErrorCode;
}

export interface OutboxStorage {
  /** In the order in which they were first saved. */
  listEntries: () => Promise<OutboxEntry[]>;
  saveEntry: (entry: OutboxEntry) => Promise<void>;
  deleteEntry: (messageId: string) => Promise<void>;
}

interface OutboxOptions {
  storage: OutboxStorage;
  realtime: Pick<RealtimeClient, 'sendEvent' | 'addConnectionListener'>;
  /** While it returns false, no attempt is made and no failure counts. Call `resumeSending` when it changes. */
  canAttempt: () => boolean;
  uploadAttachment: (message: Extract<NewMessage, { uploadId: string }>) => Promise<void>;
  onSent: (message: Message) => void;
  /** Receives the errors of `storage`. */
  onError: (error: unknown) => void;
}

/** Stores each message, then sends it. Each recipient has a FIFO queue, so that one cannot delay another. */
export class Outbox {
  private readonly options: OutboxOptions;
  private readonly listeners = new Set<() => void>();
  private readonly activeRecipientIds = new Set<string>();
  /** Each function ends one wait before a retry. */
  private readonly retryResolvers = new Set<() => void>();
  private entries: OutboxEntry[] = [];
  private lastChange: Promise<unknown> = Promise.resolve();
  private isStarted = false;

  constructor(options: OutboxOptions) {
    this.options = options;
  }

  getEntries = (): OutboxEntry[] => this.entries;

  addChangeListener = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Loads and sends the stored entries. Returns the function that stops sending. */
  startSending(): () => void {
    const { storage, realtime, onError } = this.options;
    this.isStarted = true;
    this.changeEntries(storage.listEntries).catch(onError);
    const unsubscribe = realtime.addConnectionListener((isConnected) => isConnected && this.resumeSending());
    return () => {
      unsubscribe();
      this.isStarted = false;
      this.retryResolvers.forEach((resolve) => resolve());
    };
  }

  resumeSending = (): void => {
    this.retryResolvers.forEach((resolve) => resolve());
    this.startQueues();
  };

  /** Resolves when the entry is stored. Earlier messages that failed for lack of a connection are sent before it. */
  async enqueueMessage(newEntry: Omit<OutboxEntry, 'status' | 'errorCode'>): Promise<void> {
    const entry: OutboxEntry = { ...newEntry, status: 'sending' };
    await Promise.all([
      this.retryMessage(entry.message),
      this.changeEntries(async () => {
        await this.options.storage.saveEntry(entry);
        return [...this.entries, entry];
      }),
    ]);
  }

  /** Also retries the recipient's other messages that failed for lack of a connection, which keeps their order. */
  retryMessage({ id, recipientId }: NewMessage): Promise<void> {
    return this.updateEntries(
      ({ message, status, errorCode }) =>
        message.recipientId === recipientId && status === 'failed' && (message.id === id || !errorCode),
      { status: 'sending', errorCode: undefined },
    );
  }

  deleteMessage(messageId: string): Promise<void> {
    return this.changeEntries(async () => {
      await this.options.storage.deleteEntry(messageId);
      return this.entries.filter(({ message }) => message.id !== messageId);
    });
  }

  /** Changes run one at a time, so that the stored order is the order of the calls. */
  private changeEntries(getNewEntries: () => Promise<OutboxEntry[]>): Promise<void> {
    const change = this.lastChange.then(async () => {
      this.entries = await getNewEntries();
      this.listeners.forEach((listener) => listener());
      this.startQueues();
    });
    this.lastChange = change.catch(() => undefined);
    return change;
  }

  private updateEntries(isMatch: (entry: OutboxEntry) => boolean, update: Partial<OutboxEntry>): Promise<void> {
    return this.changeEntries(async () => {
      for (const entry of this.entries.filter(isMatch)) await this.options.storage.saveEntry({ ...entry, ...update });
      return this.entries.map((entry) => (isMatch(entry) ? { ...entry, ...update } : entry));
    });
  }

  /** Returns undefined while no attempt may be made. */
  private findNextMessage(recipientId: string): NewMessage | undefined {
    if (!this.isStarted || !this.options.canAttempt()) return undefined;
    return this.entries.find(({ message, status }) => message.recipientId === recipientId && status === 'sending')
      ?.message;
  }

  private isNextMessage(message: NewMessage): boolean {
    return this.findNextMessage(message.recipientId)?.id === message.id;
  }

  private startQueues(): void {
    for (const { message } of this.entries) {
      if (!this.activeRecipientIds.has(message.recipientId))
        this.runQueue(message.recipientId).catch(this.options.onError);
    }
  }

  private async runQueue(recipientId: string): Promise<void> {
    this.activeRecipientIds.add(recipientId);
    try {
      for (let message = this.findNextMessage(recipientId); message; message = this.findNextMessage(recipientId)) {
        await this.sendWithRetries(message);
      }
    } finally {
      this.activeRecipientIds.delete(recipientId);
    }
  }

  private async sendWithRetries(message: NewMessage): Promise<void> {
    for (let retryCount = 0; this.isNextMessage(message); retryCount += 1) {
      try {
        return await this.sendMessage(message);
      } catch (error) {
        if (!this.isNextMessage(message)) return;
        const delayMs = RETRY_DELAYS_MS[retryCount];
        if (!isTransientError(error) || delayMs === undefined) return this.markFailed(message, error);
        await this.waitForRetry(delayMs);
      }
    }
  }

  private async sendMessage(message: NewMessage): Promise<void> {
    const { realtime, uploadAttachment, onSent } = this.options;
    if ('uploadId' in message) await uploadAttachment(message);
    // During the upload, the user may have deleted the message or signed out.
    if (!this.isNextMessage(message)) return;

    const acknowledgement = await realtime.sendEvent(messagingEvents.sendMessage, message);
    onSent(acknowledgement.message);
    await this.deleteMessage(message.id);
  }

  /** A transient failure also fails the messages behind it, which would otherwise arrive before it. */
  private markFailed({ id, recipientId }: NewMessage, error: unknown): Promise<void> {
    if (isTransientError(error)) {
      return this.updateEntries(({ message }) => message.recipientId === recipientId, { status: 'failed' });
    }
    const errorCode = error instanceof ApiError ? error.code : 'internal_error';
    return this.updateEntries(({ message }) => message.id === id, { status: 'failed', errorCode });
  }

  private waitForRetry(delayMs: number): Promise<void> {
    return new Promise((resolve) => {
      const endWait = (): void => {
        clearTimeout(timer);
        this.retryResolvers.delete(endWait);
        resolve();
      };
      const timer = setTimeout(endWait, delayMs);
      this.retryResolvers.add(endWait);
    });
  }
}
