import { type Config } from '../src/config';
import type { Adapters } from '../src/context';
import { createSfuClient } from '../src/infra/sfu/create-sfu-client';
import { type RunningServer, startServer } from '../src/server';
import { browserPreviewModule } from './browser-preview';
import { createAdjustableClock } from './fakes/adjustable-clock';
import { createFakeMailer } from './fakes/fake-mailer';
import { createFakePaymentGateway, fakeCheckoutModule } from './fakes/fake-payment-gateway';
import { createFakePushSender } from './fakes/fake-push-sender';
import { createFakeSfuClient } from './fakes/fake-sfu-client';

type PrintLine = (line: string) => void;

function createFakes(config: Config, printLine: PrintLine) {
  return {
    clock: createAdjustableClock(),
    mailer: createFakeMailer(printLine),
    paymentGateway: createFakePaymentGateway(config),
    pushSender: createFakePushSender(printLine),
    sfuClient: createFakeSfuClient(),
  };
}

export type ServerWithFakes = RunningServer & ReturnType<typeof createFakes> & { url: string };

/** The real server with fake external services, for development and tests. With JANUS_URL, the SFU is real. */
export async function startServerWithFakes(
  config: Config,
  { printLine = () => undefined, adapters }: { printLine?: PrintLine; adapters?: Partial<Adapters> } = {},
): Promise<ServerWithFakes> {
  const fakes = createFakes(config, printLine);
  const sfuClient = createSfuClient(config) ?? fakes.sfuClient;
  const server = await startServer(config, { ...fakes, sfuClient, ...adapters }, [
    browserPreviewModule,
    fakeCheckoutModule,
  ]);
  return { ...server, ...fakes, url: config.PUBLIC_URL };
}
