import type { Rooms } from '../../src/dependencies/rooms';
import type { FakeDeviceOptions } from './fake-device';

export function createFakeRooms(_options: Pick<FakeDeviceOptions, 'api' | 'realtime'>): Rooms {
  return {};
}
