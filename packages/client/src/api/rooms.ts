import { roomRoutes } from '@short-video/contract/rooms';
import type { SendRequest } from '../send-request';

export function createRoomsApi(sendRequest: SendRequest) {
  return { createRoomCredentials: () => sendRequest(roomRoutes.createRoomCredentials, {}) };
}
