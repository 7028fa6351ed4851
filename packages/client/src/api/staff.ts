import type { SendRequest } from '../send-request';

export function createStaffApi(_sendRequest: SendRequest) {
  return {};
}
