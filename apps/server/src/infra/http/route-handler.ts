import type { Route, RouteRequest, RouteResponse } from '@short-video/contract/route';
import type { Context } from '../../context';
import type { Caller } from '../caller';

/** Throws `unauthenticated` unless `sessionToken` belongs to an active user. */
export type Authenticate = (context: Context, sessionToken: unknown) => Promise<Caller>;

type HandlerRequest<R extends Route> = RouteRequest<R> & (R extends { access: 'anonymous' } ? unknown : Caller);

export interface RouteHandler {
  route: Route;
  run: (context: Context, request: unknown) => unknown;
}

/** `run` receives the validated request, after the checks of `route.access`. */
export function handleRoute<R extends Route>(
  route: R,
  run: (context: Context, request: HandlerRequest<R>) => Promise<RouteResponse<R>> | RouteResponse<R>,
): RouteHandler {
  return { route, run: run as RouteHandler['run'] };
}
