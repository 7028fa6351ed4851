import type { SendRequest } from '../send-request';

export function createSoundsApi(_sendRequest: SendRequest) {
  return {};
}
