import { createDeviceDependencies } from './src/dependencies/device-dependencies';
import { registerApp } from './src/register-app';

registerApp(createDeviceDependencies());
