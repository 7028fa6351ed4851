import type { AppDependencies } from '../../src/dependencies/app-dependencies';
import { createFakeAudio } from './fake-audio';
import { createFakeCamera } from './fake-camera';
import type { FakeFileSystem } from './fake-file-system';
import { createFakeMediaLibrary } from './fake-media-library';
import { createFakePush } from './fake-push';
import { createFakeRooms } from './fake-rooms';
import { createFakeSecureStore } from './fake-secure-store';
import { createFakeSharing } from './fake-sharing';

export interface FakeDeviceOptions extends Pick<AppDependencies, 'api' | 'realtime'> {
  fileSystem: FakeFileSystem;
}

/** A fake for every device capability. The browser preview and the tests use the same ones. */
export function createFakeDevice(options: FakeDeviceOptions) {
  return {
    fileSystem: options.fileSystem,
    mediaLibrary: createFakeMediaLibrary(options.fileSystem),
    secureStore: createFakeSecureStore(new Map()),
    audio: createFakeAudio(options),
    camera: createFakeCamera(options),
    push: createFakePush(),
    rooms: createFakeRooms(options),
    sharing: createFakeSharing(),
  };
}
