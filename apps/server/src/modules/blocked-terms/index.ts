import type { ServerModule } from '../../server-module';
import { blockedTermHandlers } from './blocked-terms.routes';

export const blockedTermsModule: ServerModule = { routes: blockedTermHandlers };
