import type { SendRequest } from '../send-request';

export function createErrorReportsApi(_sendRequest: SendRequest) {
  return {};
}
