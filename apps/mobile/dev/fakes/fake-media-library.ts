import type { MediaLibrary, PickedMedia } from '../../src/dependencies/media-library';
import type { FakeFileSystem } from './fake-file-system';

export interface FakeMediaLibrary extends MediaLibrary {
  isPermissionGranted: boolean;
  savedUris: string[];
  /** Sets what the user picks next. Without it, the user cancels the picker. */
  setNextPick: (bytes: Uint8Array, properties?: Partial<PickedMedia>) => void;
}

export function createFakeMediaLibrary(fileSystem: FakeFileSystem): FakeMediaLibrary {
  const nextPicks: PickedMedia[] = [];
  const library: FakeMediaLibrary = {
    isPermissionGranted: true,
    savedUris: [],
    setNextPick: (bytes, properties) => {
      nextPicks.push({
        type: 'video',
        uri: fileSystem.addCacheFile(bytes),
        width: 72,
        height: 128,
        durationSec: 1,
        ...properties,
      });
    },
    pickMedia: () => Promise.resolve(nextPicks.shift() ?? null),
    saveToGallery: (uri) => {
      if (library.isPermissionGranted) library.savedUris.push(uri);
      return Promise.resolve(library.isPermissionGranted);
    },
  };
  return library;
}
