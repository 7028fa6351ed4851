import cors from '@fastify/cors';
import type { ServerModule } from '../src/server-module';

/** Lets the app's browser preview, which another local port serves, call the API. */
export const browserPreviewModule: ServerModule = {
  registerRawRoutes: (app) => {
    app.register(cors, {
      origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 600,
    });
  },
};
