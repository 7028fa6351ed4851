import { MAX_EVENT_BYTE_COUNT } from '@short-video/contract/limits';
import type { ServerEvent } from '@short-video/contract/realtime';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { type DefaultEventsMap, Server, type Socket } from 'socket.io';

export interface SocketData {
  viewerId: string;
  sessionId: string;
}

export type RealtimeServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;
export type RealtimeSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

export function createRealtimeServer(pool: pg.Pool, logger: Logger): RealtimeServer {
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    // A larger packet closes the socket. Up to this size, an oversized event gets an error acknowledgement.
    maxHttpBufferSize: 16 * MAX_EVENT_BYTE_COUNT,
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.warn({ reason: error.message }, 'realtime adapter error'),
    }),
  });
}

/** The Socket.IO room that every socket of a user joins. */
export function getUserChannel(userId: string): string {
  return `user:${userId}`;
}

/** The Socket.IO room that every socket of one signed-in device joins. */
export function getSessionChannel(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Emits to the sockets in `channels` on every server. Call it after the transaction returns. */
export function emitEvent<Payload>(
  { io }: { io: RealtimeServer },
  channels: string[],
  event: ServerEvent<Payload>,
  payload: NoInfer<Payload>,
): void {
  // Socket.IO treats an empty list of rooms as every socket.
  if (channels.length > 0) io.to(channels).emit(event.name, event.payload.parse(payload));
}
