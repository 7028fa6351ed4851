import { pino } from 'pino';
import type { Config } from './config';
import type { Adapters, Context } from './context';
import { createDatabase, createPool } from './infra/database/database';
import { migrateDatabase } from './infra/database/migrate';
import { createRateLimiter } from './infra/rate-limiter';
import { createRealtimeServer } from './infra/realtime/realtime-server';
import { createDiskStorage } from './infra/storage/disk-storage';

export interface OpenContext {
  context: Context;
  closeContext: () => Promise<void>;
}

/** Connects to the database and applies pending migrations. */
export async function createContext(config: Config, adapters: Adapters): Promise<OpenContext> {
  const logger = pino({ level: config.LOG_LEVEL });
  const pool = createPool(config.DATABASE_URL, logger);
  const db = createDatabase(pool);
  await migrateDatabase({ db, pool, logger });

  const context: Context = {
    ...adapters,
    config,
    db,
    logger,
    io: createRealtimeServer(pool, logger),
    rateLimiter: createRateLimiter(),
    storage: createDiskStorage(config.MEDIA_DIRECTORY),
  };
  const closeContext = async (): Promise<void> => {
    await context.io.sockets.adapter.close();
    await context.pushSender?.close();
    await context.sfuClient?.close();
    await db.destroy();
  };
  return { context, closeContext };
}
