import type { SendRequest } from '../send-request';

export function createCommentsApi(_sendRequest: SendRequest) {
  return {};
}
