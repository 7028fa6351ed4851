import type { Logger } from 'pino';
import type { Config } from './config';
import type { Clock } from './infra/clock';
import type { Database } from './infra/database/database';
import type { Mailer } from './infra/mailer';
import type { PaymentGateway } from './infra/payments/payment-gateway';
import type { PushSender } from './infra/push/push-sender';
import type { RateLimiter } from './infra/rate-limiter';
import type { RealtimeServer } from './infra/realtime/realtime-server';
import type { SfuClient } from './infra/sfu/sfu-client';
import type { Storage } from './infra/storage/storage';

/** The parts that an entry point chooses: real in production, fakes in development and tests. */
export interface Adapters {
  clock: Clock;
  mailer: Mailer;
  /** null when the service is not configured, as are the next two. */
  paymentGateway: PaymentGateway | null;
  pushSender: PushSender | null;
  sfuClient: SfuClient | null;
}

/** The first parameter of every service function. Inside `runTransaction`, `db` is the transaction. */
export interface Context extends Adapters {
  config: Config;
  db: Database;
  io: RealtimeServer;
  logger: Logger;
  rateLimiter: RateLimiter;
  storage: Storage;
}
