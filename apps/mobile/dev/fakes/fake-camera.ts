import type { Camera } from '../../src/dependencies/camera';
import type { FakeDeviceOptions } from './fake-device';

export function createFakeCamera(_options: FakeDeviceOptions): Camera {
  return {};
}
