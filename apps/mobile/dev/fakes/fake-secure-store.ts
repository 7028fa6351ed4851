import type { SecureStore } from '../../src/dependencies/secure-store';

interface StringMap {
  get: (key: string) => string | null | undefined;
  set: (key: string, value: string) => unknown;
}

export function createFakeSecureStore(items: StringMap): SecureStore {
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
  };
}
