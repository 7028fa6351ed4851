import type { SendRequest } from '../send-request';

export function createGiftsApi(_sendRequest: SendRequest) {
  return {};
}
