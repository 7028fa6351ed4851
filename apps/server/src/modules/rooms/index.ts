import type { ServerModule } from '../../server-module';
import { handleDisconnect } from './participants.service';
import { roomEventHandlers } from './rooms.events';
import { roomJobs } from './rooms.jobs';
import { roomHandlers } from './rooms.routes';

export const roomsModule: ServerModule = {
  routes: roomHandlers,
  events: roomEventHandlers,
  jobs: roomJobs,
  handleDisconnect,
};
