import { createShardedAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import type { RealtimeBroker } from './realtime/realtime-server';
import { StartupError } from './startup-error';

const COMMAND_TIMEOUT_MS = 2000;

export interface RedisConnection {
  client: Redis;
  broker: RealtimeBroker;
  closeRedis: () => Promise<void>;
}

export async function connectRedis(url: string, logger: Logger): Promise<RedisConnection> {
  // While Redis is down, a command fails at once, so that no request waits for it. Subscriptions are queued.
  const client = new Redis(url, { lazyConnect: true, enableOfflineQueue: false, commandTimeout: COMMAND_TIMEOUT_MS });
  const subscriber = new Redis(url, { lazyConnect: true, maxRetriesPerRequest: null });
  const connections = [client, subscriber];
  for (const connection of connections) {
    connection.on('error', (error) => logger.warn({ reason: error.message }, 'Redis connection failed'));
    await connection.connect().catch(() => {
      throw new StartupError('Cannot connect to Redis. Check REDIS_URL.');
    });
  }

  return {
    client,
    broker: {
      adapter: createShardedAdapter(client, subscriber),
      addReconnectListener: (listener) => subscriber.on('ready', listener),
    },
    closeRedis: async () => {
      client.disconnect();
      await subscriber.quit();
    },
  };
}
