import type { SendRequest } from '../send-request';

export function createAccountApi(_sendRequest: SendRequest) {
  return {};
}
