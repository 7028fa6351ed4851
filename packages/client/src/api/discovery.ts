import type { SendRequest } from '../send-request';

export function createDiscoveryApi(_sendRequest: SendRequest) {
  return {};
}
