import type { Config } from '../../config';
import { StartupError } from '../startup-error';
import { createJanusSfuClient } from './janus-sfu-client';
import type { SfuClient } from './sfu-client';

export function createSfuClient({ JANUS_URL, JANUS_SECRET, TURN_URL, TURN_SECRET }: Config): SfuClient | null {
  if (!JANUS_URL) return null;
  if (!JANUS_SECRET) throw new StartupError('JANUS_URL requires JANUS_SECRET. See .env.example.');
  if (TURN_URL && !TURN_SECRET) throw new StartupError('TURN_URL requires TURN_SECRET. See .env.example.');
  return createJanusSfuClient({ urls: JANUS_URL, secret: JANUS_SECRET });
}
