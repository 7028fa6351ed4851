import { MAX_EVENT_BYTE_COUNT } from '@short-video/contract/limits';
import type { ServerEvent } from '@short-video/contract/realtime';
import { type DefaultEventsMap, Server, type ServerOptions, type Socket } from 'socket.io';
import { parseOutput } from '../parse-output';

export interface SocketData {
  viewerId: string;
  sessionId: string;
}

export type RealtimeServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;
export type RealtimeSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

/** Carries packets between the servers. */
export interface RealtimeBroker {
  adapter: ServerOptions['adapter'];
  addReconnectListener: (listener: () => void) => void;
}

export function createRealtimeServer({ adapter, addReconnectListener }: RealtimeBroker): RealtimeServer {
  const io: RealtimeServer = new Server({
    serveClient: false,
    // A larger packet closes the socket. Up to this size, an oversized event gets an error acknowledgement.
    maxHttpBufferSize: 16 * MAX_EVENT_BYTE_COUNT,
    adapter,
  });
  // Packets from other servers, revocations included, are lost during an outage of the broker. A client whose
  // transport closes authenticates again and fetches what it missed.
  addReconnectListener(() => io.sockets.sockets.forEach((socket) => socket.conn.close()));
  return io;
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
  if (channels.length > 0) io.to(channels).emit(event.name, parseOutput(event.payload, payload));
}
