import type { AppDependencies } from '../src/dependencies/app-dependencies';
import { openDeviceDatabase } from '../src/dependencies/device-database';
import { createServerClients } from '../src/dependencies/server-clients';
import { createBrowserCamera } from './fakes/browser-camera';
import { pickBrowserMedia } from './fakes/browser-media-picker';
import { createFakeDevice } from './fakes/fake-device';
import { createFakeFileSystem } from './fakes/fake-file-system';
import { createFakeSecureStore } from './fakes/fake-secure-store';
import { getDevelopmentServerUrl } from './server-url';

export function createBrowserDependencies(): AppDependencies {
  const fetch = window.fetch.bind(window);
  const clients = createServerClients(fetch);
  const fileSystem = createFakeFileSystem({ fetch, createUri: (bytes) => URL.createObjectURL(new Blob([bytes])) });
  const device = createFakeDevice({ fileSystem, ...clients });
  return {
    ...clients,
    ...device,
    // The screenshot script stores the address of its own server.
    defaultServerUrl: localStorage.getItem('defaultServerUrl') ?? getDevelopmentServerUrl(location.host),
    camera: createBrowserCamera(fileSystem),
    openDatabase: openDeviceDatabase,
    secureStore: createFakeSecureStore({
      get: (key) => localStorage.getItem(key),
      set: (key, value) => localStorage.setItem(key, value),
    }),
    mediaLibrary: { ...device.mediaLibrary, pickMedia: (types) => pickBrowserMedia(fileSystem, types) },
  };
}
