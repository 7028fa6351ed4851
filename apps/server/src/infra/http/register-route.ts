import { ApiError } from '@short-video/contract/errors';
import { MAX_REQUESTS_PER_MINUTE_PER_ADDRESS, MAX_REQUESTS_PER_MINUTE_PER_USER } from '@short-video/contract/limits';
import type { Route } from '@short-video/contract/route';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Caller } from '../caller';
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

function limitRate(context: Context, route: Route, { caller, ip }: FastifyRequest): Promise<void> {
  const scope = route.maxRequestsPerMinute ? `${route.method} ${route.path}` : 'http';
  const defaultMaxCount = caller ? MAX_REQUESTS_PER_MINUTE_PER_USER : MAX_REQUESTS_PER_MINUTE_PER_ADDRESS;
  const maxCount = route.maxRequestsPerMinute ?? defaultMaxCount;
  return context.rateLimiter.consumeQuota(`${scope}:${caller?.viewerId ?? ip}`, { maxCount, windowSec: 60 });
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
    // onRequest runs before the body is read, so a refused request costs no parsing.
    onRequest: async (request) => {
      if (route.access !== 'anonymous') {
        request.caller = await authenticate(context, request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]);
        assertRole(route, request.caller);
      }
      await limitRate(context, route, request);
    },
    handler: async ({ caller, params, query, body }, reply) => {
      const response = await run(context, { ...caller, params, query, body });
      reply.header('Cache-Control', 'no-store');
      return route.response ? reply.send(response) : reply.code(204).send();
    },
  });
}
