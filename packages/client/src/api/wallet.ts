import type { SendRequest } from '../send-request';

export function createWalletApi(_sendRequest: SendRequest) {
  return {};
}
