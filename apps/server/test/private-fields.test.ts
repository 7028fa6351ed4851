import { expect, it } from 'vitest';
import { server, setUpTestServer } from './test-server';

setUpTestServer({ environment: { PROCESS_ROLES: 'api' } });

async function listRoutesThatReturn(fieldName: string) {
  const { paths } = await (await fetch(`${server.url}/v1/openapi.json`)).json();
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, { responses }]) => JSON.stringify(responses).includes(`"${fieldName}":`))
      .map(([method]) => `${method.toUpperCase()} ${path}`),
  );
}

// The serializer removes every field that the response schema of a route does not declare.
it.each(['email', 'birthDate', 'ageBand'])(
  'returns %s only from the routes of the caller’s own account',
  async (fieldName) => {
    const expectedRoutes = [
      'GET /v1/me',
      'PATCH /v1/me',
      'POST /v1/auth/sessions',
      'POST /v1/users',
      'PUT /v1/me/email',
    ];

    expect((await listRoutesThatReturn(fieldName)).sort()).toEqual(expectedRoutes);
  },
);
