/** The server of screen tests: msw, with responses that are validated against the contract. */
import { ApiError } from '@short-video/contract/errors';
import type { Route } from '@short-video/contract/route';
import { serverConfigRoutes } from '@short-video/contract/server-config';
import { userRoutes } from '@short-video/contract/users';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';
import { launchApp } from './app-driver';
import { buildUser } from './builders';
import { createFakeRealtimeClient } from './fake-realtime-client';
import { createPhone } from './phone';

export const SERVER_URL = 'http://127.0.0.1:3999';

function toProblemResponse(error: ApiError) {
  return HttpResponse.json(error.toProblem(), {
    status: error.status,
    headers: { 'Content-Type': 'application/problem+json' },
  });
}

const mswServer = setupServer(
  http.all('*', ({ request }) => toProblemResponse(new ApiError('not_found', `no mock for url=${request.url}`))),
);
beforeAll(() => mswServer.listen());
afterEach(() => mswServer.resetHandlers());
afterAll(() => mswServer.close());

/** `respond` returns the response, or throws an ApiError. Returns a Jest mock that records each request. */
export function mockRoute(route: Route, respond: (request) => unknown = () => undefined) {
  const responder = jest.fn(respond);
  mswServer.use(
    http[route.method.toLowerCase()](SERVER_URL + route.path, async ({ request, params }) => {
      const query = Object.fromEntries(new URL(request.url).searchParams);
      const body = route.body?.parse(await request.json());
      try {
        const response = await responder({ params: { ...params }, query, body });
        return route.response
          ? HttpResponse.json(route.response.parse(response))
          : new HttpResponse(null, { status: 204 });
      } catch (error) {
        if (error instanceof ApiError) return toProblemResponse(error);
        throw error;
      }
    }),
  );
  return responder;
}

export function mockList(route: Route, items: unknown[]) {
  return mockRoute(route, () => ({ items, nextCursor: null }));
}

export function mockError(route: Route, code: ApiError['code']) {
  return mockRoute(route, () => {
    throw new ApiError(code, 'mocked error');
  });
}

/** `user: null` gives a phone that is signed out. */
export function createMockedPhone(user = buildUser()) {
  mockRoute(userRoutes.getMe, () => user);
  mockRoute(serverConfigRoutes.getServerConfig, () => ({
    publicUrl: SERVER_URL,
    termsUrl: `${SERVER_URL}/terms`,
    features: { push: true, rooms: true, payments: true },
  }));
  return createPhone({ serverUrl: SERVER_URL, user, sessionToken: 'token', realtime: createFakeRealtimeClient() });
}

export async function openScreen(location: string, user = buildUser()) {
  const phone = await createMockedPhone(user);
  await launchApp(phone, location);
  return phone;
}
