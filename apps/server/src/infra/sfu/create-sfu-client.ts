import type { Config } from '../../config';
import type { SfuClient } from './sfu-client';

export function createSfuClient(_config: Config): SfuClient | null {
  return null;
}
