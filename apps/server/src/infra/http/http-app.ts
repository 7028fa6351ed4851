import { randomUUID } from 'node:crypto';
import swagger from '@fastify/swagger';
import { APP_NAME } from '@short-video/contract/app-links';
import { ApiError, type ErrorCode } from '@short-video/contract/errors';
import { MAX_REQUEST_BODY_BYTE_COUNT } from '@short-video/contract/limits';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Context } from '../../context';
import type { ServerModule } from '../../server-module';
import { parseOutput } from '../parse-output';
import { toApiError } from '../to-api-error';
import { registerRoute } from './register-route';
import { consumeAddressQuota } from './request-limits';
import type { Authenticate } from './route-handler';
import { createSecurityHeadersHook } from './security-headers';

/** Fits a percent-encoded hashtag of the maximum length. */
const MAX_PATH_PARAMETER_LENGTH = 1024;

declare module 'fastify' {
  interface FastifyRequest {
    errorCode: ErrorCode | undefined;
  }
  interface FastifyContextConfig {
    /** For a route that has its own rate limit, or only that of the reverse proxy. */
    skipsDefaultRateLimit?: boolean;
  }
}

/** Logs the route pattern, because a URL can hold a token. Who read what is not logged, unless it was refused. */
function logRequest(request: FastifyRequest, { statusCode, elapsedTime }: FastifyReply): void {
  const { log, method, routeOptions, caller, errorCode } = request;
  const isSuccessfulRead = (method === 'GET' || method === 'HEAD') && statusCode < 400;
  const actor = !isSuccessfulRead && { userId: caller?.viewerId, clientAddress: request.ip };
  const durationMs = Math.round(elapsedTime);
  log.info({ method, route: routeOptions.url, statusCode, durationMs, errorCode, ...actor }, 'request');
}

function sendProblem(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const problem = toApiError(error, request.log).toProblem();
  request.errorCode = problem.code;
  if (problem.data?.retryAfterSec) reply.header('Retry-After', problem.data.retryAfterSec);
  reply.headers({ 'Cache-Control': 'no-store', 'X-Request-Id': request.id });
  reply.code(problem.status).type('application/problem+json').send(JSON.stringify(problem));
}

export async function createHttpApp(
  context: Context,
  modules: ServerModule[],
  authenticate: Authenticate,
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: context.config.TRUST_PROXY,
    bodyLimit: MAX_REQUEST_BODY_BYTE_COUNT,
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
    frameworkErrors: sendProblem,
  });
  app.decorateRequest('caller', null);
  app.decorateRequest('errorCode');
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input, { reportInput: true });
    return { value: data, error };
  });
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (response) =>
        JSON.stringify(parseOutput(schema, response)),
  );
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `no route for method=${request.method} at this path`);
  });

  app.addHook('onRequest', createSecurityHeadersHook(context.config));
  app.addHook('onRequest', (request, _reply, done) => {
    if (request.routeOptions.config.skipsDefaultRateLimit) done();
    else consumeAddressQuota(context, { scope: 'default', clientAddress: request.ip }).then(() => done(), done);
  });
  app.addHook('onResponse', (request, reply, done) => {
    logRequest(request, reply);
    done();
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: APP_NAME, version: '1' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    // Pages, files and the tus protocol have no schema, and stay out of the document.
    transform: (route) => jsonSchemaTransform({ ...route, schema: route.schema ?? { hide: true } }),
  });
  app.get('/v1/openapi.json', () => app.swagger());
  for (const module of modules) {
    module.registerRawRoutes?.(app, context);
    module.routes?.forEach((handler) => registerRoute(app, context, handler, authenticate));
  }
  return app;
}
