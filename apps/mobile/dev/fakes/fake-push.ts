import type { Push } from '../../src/dependencies/push';

export function createFakePush(): Push {
  return {};
}
