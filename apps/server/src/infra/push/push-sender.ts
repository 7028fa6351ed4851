import type { PushToken } from '@short-video/contract/notifications';

export interface Push extends PushToken {
  title: string;
  body: string;
  targetPath: string;
  /** On the phone, a push replaces an earlier one with the same `collapseId`. */
  collapseId: string;
  /** How long the provider keeps the push for a phone that is offline. */
  ttlSec: number;
}

/** `unregistered`: the token is permanently invalid. `rejected`: the provider refused the payload or the credentials. */
export type PushResult = { status: 'sent' | 'unregistered' } | { status: 'rejected'; reason: string };

export interface PushSender {
  /** Throws for a temporary failure, which a later attempt can overcome. */
  sendPush: (push: Push) => Promise<PushResult>;
  close: () => Promise<void>;
}
