import { ApiError } from '@short-video/contract/errors';
import type { Route } from '@short-video/contract/route';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Caller } from '../caller';
import { authenticateWithinQuota, consumeAddressQuota } from './request-limits';
import type { Authenticate, RouteHandler } from './route-handler';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

function assertRole(route: Route, { role }: Caller): void {
  const isStaffRoute = route.access === 'moderator' || route.access === 'admin';
  if (isStaffRoute && role !== 'admin' && role !== route.access) {
    throw new ApiError('role_required', `route requires role=${route.access}, caller has role=${role}`);
  }
}

/** Fastify refuses an empty body under a Content-Type, which many clients send with every request. */
function removeUnusedContentType({ headers }: FastifyRequest): void {
  if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
}

function createFastifySchema(route: Route): FastifySchema {
  return {
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: route.response ? { 200: route.response } : { 204: z.undefined() },
    security: route.access === 'anonymous' ? [] : [{ sessionToken: [] }],
  };
}

export function registerRoute(
  app: FastifyInstance,
  context: Context,
  { route, run }: RouteHandler,
  authenticate: Authenticate,
): void {
  app.route({
    method: route.method,
    url: route.path,
    schema: createFastifySchema(route),
    config: { skipsDefaultRateLimit: true },
    // onRequest runs before the body is read, so a refused request costs no parsing.
    onRequest: async (request) => {
      if (!route.body) removeUnusedContentType(request);
      const { maxRequestsPerMinute: maxCount } = route;
      const quota = { scope: maxCount ? `${route.method} ${route.path}` : 'http', clientAddress: request.ip, maxCount };
      if (route.access === 'anonymous') return consumeAddressQuota(context, quota);

      const sessionToken = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
      request.caller = await authenticateWithinQuota(context, authenticate, { ...quota, sessionToken });
      assertRole(route, request.caller);
    },
    handler: async ({ caller, params, query, body, log }, reply) => {
      const response = await run({ ...context, logger: log as Logger }, { ...caller, params, query, body });
      reply.header('Cache-Control', 'no-store');
      return route.response ? reply.send(response) : reply.code(204).send();
    },
  });
}
