import type { SendRequest } from '../send-request';

export function createBattlesApi(_sendRequest: SendRequest) {
  return {};
}
