import type { Config } from '../../config';
import type { PushSender } from './push-sender';

export function createPushSender(_config: Config): PushSender | null {
  return null;
}
