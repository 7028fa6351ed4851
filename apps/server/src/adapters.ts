import type { Config } from './config';
import type { Adapters } from './context';
import { systemClock } from './infra/clock';
import { createSmtpMailer } from './infra/mailer';
import { createPaymentGateway } from './infra/payments/create-payment-gateway';
import { createPushSender } from './infra/push/create-push-sender';
import { createSfuClient } from './infra/sfu/create-sfu-client';

export function createProductionAdapters(config: Config): Adapters {
  return {
    clock: systemClock,
    mailer: createSmtpMailer(config),
    paymentGateway: createPaymentGateway(config),
    pushSender: createPushSender(config),
    sfuClient: createSfuClient(config),
  };
}
