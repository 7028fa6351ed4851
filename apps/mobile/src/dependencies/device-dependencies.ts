import type { AppDependencies } from './app-dependencies';
import { createExpoDependencies } from './expo-dependencies';

export function createDeviceDependencies(): AppDependencies {
  return {
    ...createExpoDependencies(),
  };
}
