import type { ServerModule } from '../../server-module';

export const storiesModule: ServerModule = {};
