import type { SendRequest } from '../send-request';

export function createAnalyticsApi(_sendRequest: SendRequest) {
  return {};
}
