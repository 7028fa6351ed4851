import type { Config } from '../../src/config';
import type { ServerModule } from '../../src/server-module';

export const fakeCheckoutModule: ServerModule = {};

export function createFakePaymentGateway(_config: Config): null {
  return null;
}
