import { randomUUID } from 'node:crypto';
import { roomClientEvents } from '@short-video/contract/rooms';
import { videoRoutes } from '@short-video/contract/videos';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { uploadBytes } from '../../dev/signed-in-user';
import { serverModules } from '../../src/modules';
import type { AccessRow } from '../access/access-row';
import { createClip } from '../factories/clips';
import { createLiveStream } from '../factories/live';
import { createConversation } from '../factories/messaging';
import { createUser } from '../factories/users';
import { connectSocket, server, setUpTestServer } from '../test-server';
import { sampleBadInputs } from './arbitraries';

// The access test ensures that every route has a row, and each row builds a valid request.
const rowFiles = import.meta.glob<AccessRow[]>('../access/rows/*.ts', { eager: true, import: 'rows' });
const rows = [...Object.values(rowFiles).flat(), { route: videoRoutes.createVideo, createRequest: createPostRequest }]
  .filter(({ route }) => route.params || route.query || route.body)
  .map((row) => ({ ...row, title: `${row.route.method} ${row.route.path}` }));
const events = serverModules.flatMap((module) => module.events ?? []).map(({ event }) => event);

setUpTestServer({ environment: { PROCESS_ROLES: 'api,worker' } });

/** Unlike the access row, it has an upload, so that the EditSpec is checked against a real file. */
async function createPostRequest({ caller }) {
  const uploadId = await uploadBytes(caller.api, 'video', await createClip());
  return { body: { id: randomUUID(), caption: '', editSpec: { segments: [{ uploadId, speedFactor: 1 }] } } };
}

function getRequestSchema({ params, query, body }) {
  return z.object({ ...(params && { params }), ...(query && { query }), ...(body && { body }) });
}

async function sendRequest({ method, path }, { params, query, body }, sessionToken: string) {
  const pathname = path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(String(params?.[name]).toWellFormed()));
  const response = await fetch(`${server.url}${pathname}?${new URLSearchParams({ ...query })}`, {
    method,
    headers: {
      Authorization: `Bearer ${sessionToken}`,
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  await response.arrayBuffer();
  return response.status;
}

describe('generated input causes no server error', () => {
  it.each(rows.map((row) => [row.title, row]))('%s', async (_title, { route, createRequest }) => {
    const isStaffRoute = route.access === 'moderator' || route.access === 'admin';
    const [owner, caller] = await Promise.all([createUser(), createUser({ role: isStaffRoute ? 'admin' : 'user' })]);
    const example = { query: {}, ...(await createRequest?.({ owner, caller })) };
    const failedRequests = [];

    for (const request of sampleBadInputs(getRequestSchema(route), { example, ids: [owner.id, caller.id] })) {
      // A repeated id would be refused before the other fields are used.
      if (request.body?.id && request.body.id === example.body?.id)
        request.body = { ...request.body, id: randomUUID() };
      let status = await sendRequest(route, request, caller.sessionToken);
      if (status === 404 || status === 403) status = await sendRequest(route, request, owner.sessionToken);
      if (status >= 500) failedRequests.push(JSON.stringify(request));
    }

    expect(failedRequests).toEqual([]);
  });

  it.each(events)('$name', async (event) => {
    const [caller, peer] = await Promise.all([createUser(), createUser()]);
    await createConversation(caller, peer);
    const stream = await createLiveStream({ host: caller });
    const socket = await connectSocket(caller);
    await socket.sendEvent(roomClientEvents.join, { roomId: stream.id, ...(await caller.api.createRoomCredentials()) });
    const failedPayloads = [];

    for (const payload of sampleBadInputs(event.payload, { ids: [stream.id] })) {
      if (payload.id === stream.id) payload.id = randomUUID();
      if (payload.recipientId === stream.id) payload.recipientId = peer.id;
      // An unacknowledged event has no status.
      const { status = 500 } = await socket.sendEvent(event, payload).then(
        () => ({ status: 200 }),
        (error) => error,
      );
      if (status >= 500) failedPayloads.push(JSON.stringify(payload));
    }

    expect(failedPayloads).toEqual([]);
  });
});
