import type { Sharing } from '../../src/dependencies/sharing';

export function createFakeSharing(): Sharing {
  return {};
}
