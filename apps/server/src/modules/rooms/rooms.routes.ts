import { roomRoutes } from '@short-video/contract/rooms';
import { handleRoute } from '../../infra/http/route-handler';
import { createRoomCredentials } from './room-credentials';

export const roomHandlers = [
  handleRoute(roomRoutes.createRoomCredentials, (context, { viewerId }) => createRoomCredentials(context, viewerId)),
];
