import { fetch } from 'expo/fetch';
import { createDeviceAudio } from './audio';
import { deviceCamera } from './camera';
import { openDeviceDatabase } from './device-database';
import { deviceFileSystem } from './file-system';
import { deviceMediaLibrary } from './media-library';
import { deviceSecureStore } from './secure-store';
import { createServerClients } from './server-clients';
import { deviceSharing } from './sharing';

/** The dependencies whose native modules are part of every Expo runtime. */
export function createExpoDependencies() {
  return {
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
    ...createServerClients(fetch),
    openDatabase: openDeviceDatabase,
    fileSystem: deviceFileSystem,
    mediaLibrary: deviceMediaLibrary,
    secureStore: deviceSecureStore,
    audio: createDeviceAudio(),
    camera: deviceCamera,
    sharing: deviceSharing,
  };
}
