import type { AppDependencies } from './app-dependencies';
import type { Rooms } from './rooms';

export function createDeviceRooms(_clients: Pick<AppDependencies, 'api' | 'realtime'>): Rooms {
  return {};
}
