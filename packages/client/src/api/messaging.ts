import type { SendRequest } from '../send-request';

export function createMessagingApi(_sendRequest: SendRequest) {
  return {};
}
