import type { AppDependencies } from './app-dependencies';
import { createDeviceRooms } from './device-rooms';
import { createExpoDependencies } from './expo-dependencies';
import { devicePush } from './push';

export function createDeviceDependencies(): AppDependencies {
  const expoDependencies = createExpoDependencies();
  return { ...expoDependencies, push: devicePush, rooms: createDeviceRooms(expoDependencies) };
}
