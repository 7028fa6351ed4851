import { z } from 'zod';

/** `anonymous` needs no session token. `moderator` also admits the role `admin`. */
export type RouteAccess = 'anonymous' | 'user' | 'moderator' | 'admin';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Defaults to `user`. */
  access?: RouteAccess;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** A route without a response schema responds with 204. */
  response?: z.ZodType;
  /** Replaces the default rate limit for this route. */
  maxRequestsPerMinute?: number;
}

type RequestPart = 'params' | 'query' | 'body';

/** The request as the client sends it. */
export type RouteInput<R extends Route> = { [Part in RequestPart & keyof R]: z.input<R[Part]> };

/** The request as the server reads it, after validation. */
export type RouteRequest<R extends Route> = { [Part in RequestPart & keyof R]: z.output<R[Part]> };

export type RouteResponse<R extends Route> = R extends { response: z.ZodType } ? z.output<R['response']> : void;

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

/** Lower-cased, because services compare ids as strings. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A time in a response: ISO 8601 in UTC. */
export const timestampSchema = z.string().meta({ format: 'date-time' });
