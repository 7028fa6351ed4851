import type { AppDependencies } from '../../src/dependencies/app-dependencies';
import type { FakeFileSystem } from './fake-file-system';
import { createFakeMediaLibrary } from './fake-media-library';
import { createFakeSecureStore } from './fake-secure-store';

export interface FakeDeviceOptions extends Pick<AppDependencies, 'api' | 'realtime'> {
  fileSystem: FakeFileSystem;
}

/** A fake for every device capability. The browser preview and the tests use the same ones. */
export function createFakeDevice(options: FakeDeviceOptions) {
  return {
    fileSystem: options.fileSystem,
    mediaLibrary: createFakeMediaLibrary(options.fileSystem),
    secureStore: createFakeSecureStore(new Map()),
  };
}
