import type { SendRequest } from '../send-request';

export function createCallsApi(_sendRequest: SendRequest) {
  return {};
}
