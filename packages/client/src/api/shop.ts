import type { SendRequest } from '../send-request';

export function createShopApi(_sendRequest: SendRequest) {
  return {};
}
