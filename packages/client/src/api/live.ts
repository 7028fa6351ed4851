import type { SendRequest } from '../send-request';

export function createLiveApi(_sendRequest: SendRequest) {
  return {};
}
