import { createHmac } from 'node:crypto';
import { ApiError } from '@short-video/contract/errors';
import type { RoomCredentials } from '@short-video/contract/rooms';
import type { Config } from '../../config';
import type { Context } from '../../context';
import { HOUR_MS, SECOND_MS } from '../../infra/clock';
import { areSecretsEqual, computeKeyedHash } from '../../infra/crypto';

export const CREDENTIAL_LIFETIME_MS = HOUR_MS;

function createRealtimeToken(config: Config, userId: string, expiresAtSec: number): string {
  return `${expiresAtSec}.${computeKeyedHash(config, ['realtime', userId, String(expiresAtSec)])}`;
}

/** The time-limited credentials that coturn accepts with `use-auth-secret`. */
function createIceServers(config: Config, userId: string, expiresAtSec: number): RoomCredentials['iceServers'] {
  if (!config.TURN_URL || !config.TURN_SECRET) return [];
  const username = `${expiresAtSec}:${userId}`;
  const credential = createHmac('sha1', config.TURN_SECRET).update(username).digest('base64');
  return [{ urls: config.TURN_URL, username, credential }];
}

export function createRoomCredentials({ config, clock }: Context, userId: string): RoomCredentials {
  const expiresAtSec = Math.floor((clock.now().getTime() + CREDENTIAL_LIFETIME_MS) / SECOND_MS);
  return {
    realtimeToken: createRealtimeToken(config, userId, expiresAtSec),
    iceServers: createIceServers(config, userId, expiresAtSec),
    credentialsExpireAt: new Date(expiresAtSec * SECOND_MS).toISOString(),
  };
}

export function assertRealtimeToken({ config, clock }: Context, userId: string, realtimeToken: string): void {
  const expiresAtSec = Number.parseInt(realtimeToken);
  const isAuthentic = areSecretsEqual(realtimeToken, createRealtimeToken(config, userId, expiresAtSec));
  if (!isAuthentic || expiresAtSec * SECOND_MS <= clock.now().getTime()) {
    throw new ApiError('realtime_token_invalid', `realtimeToken is expired or was not issued to userId=${userId}`);
  }
}
