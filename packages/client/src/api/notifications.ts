import type { SendRequest } from '../send-request';

export function createNotificationsApi(_sendRequest: SendRequest) {
  return {};
}
