import type { SendRequest } from '../send-request';

export function createBlocksApi(_sendRequest: SendRequest) {
  return {};
}
