import type { Server as HttpServer, IncomingMessage } from 'node:http';
import proxyAddr from '@fastify/proxy-addr';
import { ApiError } from '@short-video/contract/errors';
import { MAX_EVENT_BYTE_COUNT, MAX_EVENTS_PER_10_SEC_PER_SOCKET } from '@short-video/contract/limits';
import helmet from 'helmet';
import type { Context } from '../../context';
import type { ServerModule } from '../../server-module';
import { authenticateWithinQuota, consumeAddressQuota } from '../http/request-limits';
import type { Authenticate } from '../http/route-handler';
import { toApiError } from '../to-api-error';
import type { EventHandler } from './event-handler';
import { getSessionChannel, getUserChannel, type RealtimeSocket } from './realtime-server';

type Acknowledge = (response: unknown) => void;

function getByteCount(payload: unknown): number {
  try {
    return Buffer.byteLength(JSON.stringify(payload ?? null));
  } catch {
    throw new ApiError('validation_failed', 'payload is nested too deeply');
  }
}

async function runEventHandler(
  context: Context,
  socket: RealtimeSocket,
  handler: EventHandler | undefined,
  payload: unknown,
): Promise<unknown> {
  try {
    await context.rateLimiter.consumeQuota(`socket:${socket.data.sessionId}`, {
      maxCount: MAX_EVENTS_PER_10_SEC_PER_SOCKET,
      windowSec: 10,
    });
    if (!handler) throw new ApiError('not_found', 'no handler for this event name');
    const byteCount = getByteCount(payload);
    if (byteCount > MAX_EVENT_BYTE_COUNT) {
      throw new ApiError('payload_too_large', `byteCount=${byteCount} exceeds ${MAX_EVENT_BYTE_COUNT}`);
    }
    const validPayload = handler.event.payload.parse(payload, { reportInput: true });
    return (await handler.run(context, { ...socket.data, socket, payload: validPayload })) ?? {};
  } catch (error) {
    const logger = context.logger.child({ eventName: handler?.event.name, userId: socket.data.viewerId });
    const problem = toApiError(error, logger).toProblem();
    logger.info({ errorCode: problem.code }, 'event refused');
    return { error: problem };
  }
}

function getClientAddress({ config }: Context, request: IncomingMessage): string {
  return proxyAddr(request, config.TRUST_PROXY ?? []);
}

/** A polling session occupies memory before it sends a token and, unlike a WebSocket, without an open connection. */
async function consumePollingQuota(context: Context, request: IncomingMessage): Promise<void> {
  const { searchParams } = new URL(request.url ?? '', context.config.PUBLIC_URL);
  if (!searchParams.has('transport', 'polling')) return;
  await consumeAddressQuota(context, { scope: 'polling-session', clientAddress: getClientAddress(context, request) });
}

/** Serves the modules' events on `httpServer`, and returns the function that closes this server's sockets. */
export function acceptSockets(
  context: Context,
  httpServer: HttpServer,
  modules: ServerModule[],
  authenticate: Authenticate,
): () => Promise<void> {
  const { io, logger } = context;
  const handlers = new Map<string, EventHandler>(
    modules.flatMap((module) => module.events ?? []).map((handler) => [handler.event.name, handler]),
  );
  const runningHandlers = new Set<Promise<unknown>>();
  let isAccepting = true;

  function trackHandler(promise: Promise<unknown>): void {
    runningHandlers.add(promise);
    promise
      .catch((error: unknown) => logger.error({ err: error }, 'socket handler failed'))
      .finally(() => runningHandlers.delete(promise));
  }

  io.use((socket, next) => {
    const clientAddress = getClientAddress(context, socket.request);
    const sessionToken: unknown = socket.handshake.auth.sessionToken;
    authenticateWithinQuota(context, authenticate, { scope: 'handshake', clientAddress, sessionToken }).then(
      ({ viewerId, sessionId }) => {
        socket.data = { viewerId, sessionId };
        next();
      },
      (error: unknown) => {
        const errorCode = toApiError(error, logger).code;
        logger.info({ errorCode, clientAddress }, 'socket refused');
        next(new Error(errorCode));
      },
    );
  });

  io.on('connection', (socket) => {
    void socket.join([getUserChannel(socket.data.viewerId), getSessionChannel(socket.data.sessionId)]);
    socket.onAny((name: string, ...eventArguments: unknown[]) => {
      const acknowledge = typeof eventArguments.at(-1) === 'function' ? (eventArguments.pop() as Acknowledge) : null;
      trackHandler(runEventHandler(context, socket, handlers.get(name), eventArguments[0]).then(acknowledge));
    });
    socket.on('disconnect', () => {
      for (const { handleDisconnect } of modules) {
        if (handleDisconnect) trackHandler(handleDisconnect(context, socket));
      }
    });
  });

  io.attach(httpServer, {
    allowRequest: (request, respond) => {
      consumePollingQuota(context, request).then(
        () => respond(null, isAccepting),
        (error: unknown) => respond(toApiError(error, logger).code, false),
      );
    },
  });
  // Socket.IO answers its requests before Fastify's hooks run.
  io.engine.use(helmet());

  return async () => {
    // The pending poll of a session that opened from now on would delay the shutdown.
    isAccepting = false;
    // Closing the transport, unlike socket.disconnect(), makes each client reconnect with a randomized backoff.
    io.engine.close();
    await Promise.allSettled(runningHandlers);
  };
}
