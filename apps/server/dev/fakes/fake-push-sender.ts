import type { Push, PushResult, PushSender } from '../../src/infra/push/push-sender';

export interface FakePushSender extends PushSender {
  sentPushes: Push[];
  /** The result for a token that is not in this map is `sent`. */
  resultsByToken: Map<string, PushResult | Error>;
}

export function createFakePushSender(printLine: (line: string) => void): FakePushSender {
  const sentPushes: Push[] = [];
  const resultsByToken = new Map<string, PushResult | Error>();
  return {
    sentPushes,
    resultsByToken,
    sendPush: (push) => {
      const result = resultsByToken.get(push.token) ?? { status: 'sent' };
      if (result instanceof Error) return Promise.reject(result);
      if (result.status === 'sent') {
        sentPushes.push(push);
        printLine(`Push to ${push.token}: ${push.title}: ${push.body}`);
      }
      return Promise.resolve(result);
    },
    close: () => Promise.resolve(),
  };
}
