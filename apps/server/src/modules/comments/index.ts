import type { ServerModule } from '../../server-module';

export const commentsModule: ServerModule = {};
