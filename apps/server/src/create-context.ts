import type { Config } from './config';
import type { Adapters, Context } from './context';
import { createDatabase, createPool } from './infra/database/database';
import { migrateDatabase } from './infra/database/migrate';
import { createLogger } from './infra/logger';
import { createRateLimiter } from './infra/rate-limiter';
import { createPostgresBroker } from './infra/realtime/postgres-broker';
import { createRealtimeServer } from './infra/realtime/realtime-server';
import { createStorage } from './infra/storage/create-storage';

export interface OpenContext {
  context: Context;
  closeContext: () => Promise<void>;
}

/** Connects to the database, the storage and Redis, and applies pending migrations. */
export async function createContext(config: Config, adapters: Adapters): Promise<OpenContext> {
  const logger = createLogger(config.LOG_LEVEL);
  const storage = await createStorage(config);
  const pool = createPool(config.DATABASE_URL, logger);
  const db = createDatabase(pool);
  await migrateDatabase({ db, pool, logger });
  // Imported on demand, so that a server without Redis does not hold its libraries in memory.
  const redis = config.REDIS_URL ? await (await import('./infra/redis')).connectRedis(config.REDIS_URL, logger) : null;

  const context: Context = {
    ...adapters,
    config,
    db,
    logger,
    storage,
    io: createRealtimeServer(redis?.broker ?? createPostgresBroker(pool, logger)),
    rateLimiter: createRateLimiter(redis?.client),
  };
  const closeContext = async (): Promise<void> => {
    await context.io.sockets.adapter.close();
    await context.pushSender?.close();
    await context.sfuClient?.close();
    await db.destroy();
    await redis?.closeRedis();
  };
  return { context, closeContext };
}
