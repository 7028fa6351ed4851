import type { ApiClient } from '@short-video/client/api-client';
import type { RealtimeClient } from '@short-video/client/realtime-client';
import { createRequiredContext } from '../hooks/create-required-context';
import type { LocalDatabase } from '../storage/local-database';
import type { Audio } from './audio';
import type { Camera } from './camera';
import type { FileSystem } from './file-system';
import type { MediaLibrary } from './media-library';
import type { Push } from './push';
import type { Rooms } from './rooms';
import type { SecureStore } from './secure-store';
import type { Sharing } from './sharing';

/** What a screen test must control. The production entry hands in the native implementations. */
export interface AppDependencies {
  /** Empty when the build has no default server. Welcome then asks for one. */
  defaultServerUrl: string;
  api: ApiClient;
  realtime: RealtimeClient;
  openDatabase: () => Promise<LocalDatabase>;
  fileSystem: FileSystem;
  mediaLibrary: MediaLibrary;
  secureStore: SecureStore;
  audio: Audio;
  camera: Camera;
  push: Push;
  rooms: Rooms;
  sharing: Sharing;
}

export const [DependenciesContext, useDependencies] = createRequiredContext<AppDependencies>('DependenciesContext');
