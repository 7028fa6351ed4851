import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { RealtimeBroker } from './realtime-server';

export function createPostgresBroker(pool: pg.Pool, logger: Logger): RealtimeBroker {
  const reconnectListeners: (() => void)[] = [];
  let hasConnected = false;

  async function connectListener(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    // The adapter never releases a lost connection, so each restart of PostgreSQL would shrink the pool by one.
    client.once('end', () => client.release(true));
    if (hasConnected) reconnectListeners.forEach((listener) => listener());
    hasConnected = true;
    return client;
  }

  // The adapter calls no other method of the pool.
  const adapterPool = { query: pool.query.bind(pool), connect: connectListener } as pg.Pool;
  return {
    adapter: createAdapter(adapterPool, {
      errorHandler: (error) => logger.warn({ err: error }, 'realtime adapter error'),
    }),
    addReconnectListener: (listener) => reconnectListeners.push(listener),
  };
}
