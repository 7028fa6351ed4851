import type { ServerModule } from '../../server-module';
import { registerPaymentCallbackRoute } from './payment-callback.routes';
import { walletJobs } from './wallet.jobs';
import { walletHandlers } from './wallet.routes';

export const walletModule: ServerModule = {
  routes: walletHandlers,
  jobs: walletJobs,
  registerRawRoutes: registerPaymentCallbackRoute,
};
