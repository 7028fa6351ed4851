import { ApiError, problemSchema } from '@short-video/contract/errors';
import type { Route, RouteInput, RouteResponse } from '@short-video/contract/route';
import { type Fetch, fetchText } from './http';

const REQUEST_TIMEOUT_MS = 30_000;

export interface ClientOptions {
  fetch: Fetch;
  getServerUrl: () => string;
  getSessionToken: () => string | null;
  /** Called when the server rejects the current session token. */
  onUnauthenticated?: () => void;
}

export type SendRequest = <R extends Route>(route: R, input: RouteInput<R>) => Promise<RouteResponse<R>>;

interface RequestInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

export function formatPath(path: string, { params = {}, query = {} }: RequestInput): string {
  const pathname = path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ''));
  const queryString = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return queryString ? `${pathname}?${queryString}` : pathname;
}

function parseError(response: Response, text: string): ApiError {
  const isProblem = response.headers.get('Content-Type')?.startsWith('application/problem+json');
  const problem = isProblem ? problemSchema.safeParse(JSON.parse(text)).data : undefined;
  if (!problem) return new ApiError('service_unavailable', `status=${response.status} without a known error code`);
  return new ApiError(problem.code, problem.detail, problem.data);
}

/** The returned function throws ApiError for an error response, and NetworkError when no response arrives. */
export function createSendRequest(options: ClientOptions): SendRequest {
  return async <R extends Route>(route: R, routeInput: RouteInput<R>) => {
    const input = routeInput as RequestInput;
    const sessionToken = options.getSessionToken();
    const headers: Record<string, string> = {};
    if (sessionToken) headers.Authorization = `Bearer ${sessionToken}`;
    if (route.body) headers['Content-Type'] = 'application/json';

    const { response, text } = await fetchText(options.fetch, options.getServerUrl() + formatPath(route.path, input), {
      method: route.method,
      headers,
      body: JSON.stringify(input.body),
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
    if (response.ok) return (route.response ? JSON.parse(text) : undefined) as RouteResponse<R>;

    const error = parseError(response, text);
    if (error.code === 'unauthenticated' && sessionToken === options.getSessionToken()) options.onUnauthenticated?.();
    throw error;
  };
}
