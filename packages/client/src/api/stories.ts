import type { SendRequest } from '../send-request';

export function createStoriesApi(_sendRequest: SendRequest) {
  return {};
}
