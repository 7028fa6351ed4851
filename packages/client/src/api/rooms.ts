import type { SendRequest } from '../send-request';

export function createRoomsApi(_sendRequest: SendRequest) {
  return {};
}
