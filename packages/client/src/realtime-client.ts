import { ApiError, type Problem } from '@short-video/contract/errors';
import type { ClientEvent, EventInput, EventResponse, ServerEvent } from '@short-video/contract/realtime';
import { io, type Socket } from 'socket.io-client';
import { NetworkError } from './http';
import type { ClientOptions } from './send-request';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const HANDSHAKE_RETRY_DELAY_MS = 2000;

export type Unsubscribe = () => void;

export interface RealtimeClient {
  /** Connects with the current session token, and reconnects until `disconnect` is called. */
  connect: () => void;
  disconnect: () => void;
  isConnected: () => boolean;
  /** Throws ApiError for an error acknowledgement, and NetworkError when disconnected or unacknowledged. */
  sendEvent: <E extends ClientEvent>(event: E, payload: EventInput<E>) => Promise<EventResponse<E>>;
  /** Listeners stay registered across connections. */
  addEventListener: <Payload>(event: ServerEvent<Payload>, listener: (payload: Payload) => void) => Unsubscribe;
  addConnectionListener: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export function createRealtimeClient(options: Omit<ClientOptions, 'fetch'>): RealtimeClient {
  const eventListeners = new Set<(name: string, payload: unknown) => void>();
  const connectionListeners = new Set<(isConnected: boolean) => void>();
  let currentSocket: Socket | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function openSocket(): Socket {
    const socket = io(options.getServerUrl(), {
      transports: ['websocket'],
      auth: { sessionToken: options.getSessionToken() },
      forceNew: true,
    });
    socket.onAny((name: string, payload: unknown) => eventListeners.forEach((listener) => listener(name, payload)));
    socket.on('connect', () => connectionListeners.forEach((listener) => listener(true)));
    // Socket.IO reconnects by itself, except after the server closes the socket or rejects the handshake.
    socket.on('disconnect', (reason) => {
      connectionListeners.forEach((listener) => listener(false));
      if (reason === 'io server disconnect') socket.connect();
    });
    socket.on('connect_error', (error) => {
      if (error.message === 'unauthenticated') options.onUnauthenticated?.();
      else if (!socket.active) retryTimer = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
    });
    return socket;
  }

  return {
    connect: () => {
      currentSocket ??= openSocket();
    },
    disconnect: () => {
      clearTimeout(retryTimer);
      currentSocket?.disconnect();
      currentSocket = undefined;
    },
    isConnected: () => currentSocket?.connected ?? false,
    sendEvent: async <E extends ClientEvent>(event: E, payload: EventInput<E>) => {
      if (!currentSocket?.connected) throw new NetworkError(`event=${event.name} was not sent: socket is disconnected`);
      const acknowledgement = (await currentSocket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(event.name, payload)
        .catch((cause: unknown) => {
          throw new NetworkError(`event=${event.name} was not acknowledged`, { cause });
        })) as { error?: Problem };
      const { error } = acknowledgement;
      if (error) throw new ApiError(error.code, error.detail, error.data);
      return acknowledgement as EventResponse<E>;
    },
    addEventListener: (event, listener) => {
      const handleEvent = (name: string, payload: unknown): void => {
        if (name !== event.name) return;
        // A payload that this version of the app cannot parse is ignored.
        const result = event.payload.safeParse(payload);
        if (result.success) listener(result.data);
      };
      eventListeners.add(handleEvent);
      return () => void eventListeners.delete(handleEvent);
    },
    addConnectionListener: (listener) => {
      connectionListeners.add(listener);
      return () => void connectionListeners.delete(listener);
    },
  };
}
