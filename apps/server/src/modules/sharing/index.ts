import type { ServerModule } from '../../server-module';
import { registerAssociationFiles } from './app-links.routes';
import { registerSharePages, sharingHandlers } from './sharing.routes';

export const sharingModule: ServerModule = {
  routes: sharingHandlers,
  registerRawRoutes: (app, context) => {
    registerSharePages(app, context);
    registerAssociationFiles(app, context);
  },
};
