import type { Audio } from '../../src/dependencies/audio';
import type { FakeDeviceOptions } from './fake-device';

export function createFakeAudio(_options: FakeDeviceOptions): Audio {
  return {};
}
