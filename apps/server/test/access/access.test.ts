import { describe, expect, it } from 'vitest';
import { createUser, insertBlock, markSuspended } from '../factories/users';
import { server, setUpTestServer } from '../test-server';
import type { AccessRequest, AccessRow } from './access-row';

const rows = Object.values(import.meta.glob<AccessRow[]>('./rows/*.ts', { eager: true, import: 'rows' }))
  .flat()
  .map((row) => ({ ...row, title: `${row.route.method} ${row.route.path}` }));

setUpTestServer();

async function prepareRequest({ route, createRequest }: AccessRow) {
  const [owner, caller] = await Promise.all([createUser(), createUser()]);
  const { params = {}, query, body }: AccessRequest = (await createRequest?.({ owner, caller })) ?? {};
  const path = route.path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));

  const sendRequest = (sessionToken?: string) =>
    fetch(`${server.url}${path}?${new URLSearchParams(query)}`, {
      method: route.method,
      headers: {
        ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
  return { owner, caller, sendRequest };
}

it('has a row for every route of the OpenAPI document', async () => {
  const { paths } = await (await fetch(`${server.url}/v1/openapi.json`)).json();

  const routeTitles = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );

  expect(new Set(rows.map((row) => row.title))).toEqual(new Set(routeTitles));
});

describe.each(rows)('$title', (row) => {
  it(`responds with ${row.anonymous ?? 401} to an anonymous caller`, async () => {
    const { sendRequest } = await prepareRequest(row);

    expect((await sendRequest()).status).toBe(row.anonymous ?? 401);
  });

  it(`responds with ${row.anonymous ?? 401} to a suspended caller`, async () => {
    const { caller, sendRequest } = await prepareRequest(row);
    await markSuspended(caller);

    expect((await sendRequest(caller.sessionToken)).status).toBe(row.anonymous ?? 401);
  });

  it(`responds with ${row.unrelated} to an unrelated caller`, async () => {
    const { caller, sendRequest } = await prepareRequest(row);

    const response = await sendRequest(caller.sessionToken);

    expect(response.status, await response.text()).toBe(row.unrelated);
  });

  it(`responds with ${row.blocked}, and nothing of the owner, to a blocked caller`, async () => {
    const { owner, caller, sendRequest } = await prepareRequest(row);
    await insertBlock(owner, caller);

    const response = await sendRequest(caller.sessionToken);

    expect(response.status).toBe(row.blocked);
    expect(response.ok ? await response.text() : '').not.toContain(owner.id);
  });
});
