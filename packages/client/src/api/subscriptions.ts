import type { SendRequest } from '../send-request';

export function createSubscriptionsApi(_sendRequest: SendRequest) {
  return {};
}
