import type { SendRequest } from '../send-request';

export function createModerationApi(_sendRequest: SendRequest) {
  return {};
}
