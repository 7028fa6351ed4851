import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { CONSOLE_DIRECTORY } from '../../paths';
import type { ServerModule } from '../../server-module';

/** Serves the build of `apps/console`. */
export const consoleModule: ServerModule = {
  registerRawRoutes: (app) => {
    // The name of each asset contains a hash of its content.
    void app.register(fastifyStatic, {
      root: path.join(CONSOLE_DIRECTORY, 'assets'),
      prefix: '/console/assets/',
      immutable: true,
      maxAge: '1y',
    });
    for (const routePath of ['/console', '/console/*']) {
      app.get(routePath, (_request, reply) =>
        reply.sendFile('index.html', CONSOLE_DIRECTORY, { immutable: false, maxAge: 0 }),
      );
    }
  },
};
