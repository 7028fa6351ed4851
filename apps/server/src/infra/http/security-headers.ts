import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';
import type { Config } from '../../config';

export function createSecurityHeadersHook(config: Config): onRequestHookHandler {
  // Media URLs start with PUBLIC_URL, which need not be the origin at which a page was opened.
  const mediaSources = ["'self'", new URL(config.PUBLIC_URL).origin];
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        imgSrc: [...mediaSources, 'data:'],
        mediaSrc: mediaSources,
        // The pages and the console's components have style elements.
        styleSrc: ["'self'", "'unsafe-inline'"],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // Link previews embed media in other sites.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  return (request, reply, done) => setHeaders(request.raw, reply.raw, () => done());
}
