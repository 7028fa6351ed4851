import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { startCluster } from './cluster';

let cluster: Awaited<ReturnType<typeof startCluster>>;

beforeAll(async () => {
  cluster = await startCluster();
});

describe('nginx', () => {
  function openSocket({ serverUrl, sessionToken }, options = {}) {
    const socket = io(serverUrl, { auth: { sessionToken }, forceNew: true, reconnection: false, ...options });
    onTestFinished(() => void socket.close());
    return new Promise((resolve, reject) =>
      socket.once('connect', () => resolve(socket)).once('connect_error', reject),
    );
  }

  function fetchMetricsOfEachServer() {
    return Promise.all(cluster.apiServers.map(async ({ metricsUrl }) => (await fetch(metricsUrl)).text()));
  }

  it('keeps a polling session on one server', async () => {
    const [sender, recipient] = await cluster.createFriends();
    const socket = await openSocket(sender, { transports: ['polling'] });
    const message = { id: randomUUID(), recipientId: recipient.id, type: 'text', body: 'Hello' };

    const acknowledgement = await socket.emitWithAck('message:send', message);

    expect(acknowledgement).toMatchObject({ message: { body: 'Hello' } });
  });

  it('sends an upgrade to the server of its polling session', async () => {
    const user = await cluster.createUser();

    const sockets = await Promise.all(Array.from({ length: 10 }, () => openSocket(user)));

    await expect
      .poll(() => sockets.map((socket) => socket.io.engine.transport.name))
      .toEqual(Array(10).fill('websocket'));
  });

  it('passes an oversized event of a polling session to the server', async () => {
    const socket = await openSocket(await cluster.createUser(), { transports: ['polling'] });

    const { error } = await socket.emitWithAck('message:send', { body: 'a'.repeat(1_500_000) });

    expect(error.code).toBe('payload_too_large');
  });

  it('distributes the WebSocket-only clients of one address over both servers', async () => {
    const user = await cluster.createUser();

    await Promise.all(Array.from({ length: 40 }, () => openSocket(user, { transports: ['websocket'] })));

    for (const metrics of await fetchMetricsOfEachServer()) expect(metrics).toMatch(/^short_video_sockets [1-9]/m);
  });

  it('distributes the API requests of one address over both servers', async () => {
    const { api } = await cluster.createUser();

    for (let count = 0; count < 40; count += 1) await api.listMyStories();

    for (const metrics of await fetchMetricsOfEachServer()) expect(metrics).toContain('/v1/me/stories');
  });
});
