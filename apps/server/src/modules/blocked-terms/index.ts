import type { ServerModule } from '../../server-module';

export const blockedTermsModule: ServerModule = {};
