import type { SendRequest } from '../send-request';

export function createSharingApi(_sendRequest: SendRequest) {
  return {};
}
