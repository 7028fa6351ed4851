import { randomUUID } from 'expo-crypto';
import type { Push, PushPermission } from '../../src/dependencies/push';

type PushData = Record<string, unknown>;

export interface FakePush extends Push {
  permission: PushPermission;
  /** The user's answer to the system prompt. */
  promptAnswer: PushPermission;
  token: string;
  isRegistered: boolean;
  rotateToken: () => void;
  /** Before the app listens, this is the tap that launches it. */
  tapPush: (data: PushData) => void;
}

export function createFakePush(): FakePush {
  const tokenListeners = new Set<Parameters<Push['addTokenListener']>[0]>();
  const tapListeners = new Set<(data: PushData) => void>();
  const launchTaps: PushData[] = [];

  const push: FakePush = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    token: randomUUID(),
    isRegistered: false,
    getPermission: () => Promise.resolve(push.permission),
    requestPermission: () => {
      if (push.permission === 'undetermined') push.permission = push.promptAnswer;
      return Promise.resolve(push.permission);
    },
    getToken: () => {
      push.isRegistered = true;
      return Promise.resolve({ platform: 'ios', token: push.token });
    },
    unregisterToken: () => {
      push.isRegistered = false;
      return Promise.resolve();
    },
    rotateToken: () => {
      push.token = randomUUID();
      tokenListeners.forEach((listener) => listener({ platform: 'ios', token: push.token }));
    },
    addTokenListener: (listener) => {
      tokenListeners.add(listener);
      return () => void tokenListeners.delete(listener);
    },
    tapPush: (data) => {
      if (tapListeners.size === 0) launchTaps.push(data);
      tapListeners.forEach((listener) => listener(data));
    },
    addTapListener: (listener) => {
      launchTaps.splice(0).forEach((data) => listener(data));
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
  return push;
}
