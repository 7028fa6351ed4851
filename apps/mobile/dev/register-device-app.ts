import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import type { AppDependencies } from '../src/dependencies/app-dependencies';
import type * as DeviceDependencies from '../src/dependencies/device-dependencies';
import { createExpoDependencies } from '../src/dependencies/expo-dependencies';
import { registerApp } from '../src/register-app';
import { createFakePush } from './fakes/fake-push';
import { createFakeRooms } from './fakes/fake-rooms';
import { getDevelopmentServerUrl } from './server-url';

function createDependencies(): AppDependencies {
  if (isRunningInExpoGo()) {
    const expoDependencies = createExpoDependencies();
    return { ...expoDependencies, push: createFakePush(), rooms: createFakeRooms(expoDependencies) };
  }

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- These native modules throw on import in Expo Go.
  const { createDeviceDependencies } = require('../src/dependencies/device-dependencies') as typeof DeviceDependencies;
  const deviceDependencies = createDeviceDependencies();
  // Without JANUS_URL the server has the fake SFU, which cannot serve a real peer connection.
  if (Constants.expoConfig?.extra?.hasJanus) return deviceDependencies;
  return { ...deviceDependencies, rooms: createFakeRooms(deviceDependencies) };
}

registerApp({ ...createDependencies(), defaultServerUrl: getDevelopmentServerUrl(Constants.expoConfig?.hostUri) });
