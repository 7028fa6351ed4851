import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { ApiError } from '@short-video/contract/errors';
import WebSocket from 'ws';
import { findJanusError, getCreatedId, type JanusMessage } from './janus-messages';

const CONNECT_TIMEOUT_MS = 3000;
const RESPONSE_TIMEOUT_MS = 10_000;
/** Janus destroys a session that is idle for 60 s. */
const KEEPALIVE_INTERVAL_MS = 25_000;

interface HandleListeners {
  onActive: () => void;
  onClose: () => void;
}

interface JanusRequest {
  janus: 'create' | 'attach' | 'message' | 'detach' | 'keepalive';
  [field: string]: unknown;
}

/** One WebSocket with one Janus session. Janus detaches the handles of the session when the socket closes. */
export interface JanusSession {
  id: number;
  sendRequest: (request: JanusRequest) => Promise<JanusMessage>;
  /** Returns the id of a new VideoRoom handle. */
  attachHandle: (listeners?: HandleListeners) => Promise<number>;
  close: () => void;
}

/** `onClose` is also called when the connection attempt fails. */
export async function openJanusSession(url: string, secret: string, onClose: () => void): Promise<JanusSession> {
  const socket = new WebSocket(url, 'janus-protocol', { handshakeTimeout: CONNECT_TIMEOUT_MS });
  const responseListeners = new Map<string | undefined, (response: JanusMessage | null) => void>();
  const handleListeners = new Map<number | undefined, HandleListeners>();
  const createUnavailableError = (): ApiError => new ApiError('media_server_unavailable', 'Janus does not respond');

  function handleMessage(message: JanusMessage): void {
    responseListeners.get(message.transaction)?.(message);
    if (message.janus === 'webrtcup') handleListeners.get(message.sender)?.onActive();
    if (message.janus === 'hangup') handleListeners.get(message.sender)?.onClose();
    if (message.janus === 'detached') handleListeners.delete(message.sender);
  }

  async function sendRequest(request: JanusRequest): Promise<JanusMessage> {
    const transaction = randomUUID();
    let timer: NodeJS.Timeout | undefined;
    const response = await new Promise<JanusMessage | null>((resolve) => {
      timer = setTimeout(resolve, RESPONSE_TIMEOUT_MS, null);
      responseListeners.set(transaction, (message) => {
        // An asynchronous plugin request gets an `ack` before its result.
        if (message?.janus !== 'ack' || request.janus === 'keepalive') resolve(message);
      });
      socket.send(JSON.stringify({ ...request, transaction, apisecret: secret }), (error) => error && resolve(null));
    });
    clearTimeout(timer);
    responseListeners.delete(transaction);

    if (!response) throw createUnavailableError();
    const error = findJanusError(response);
    if (error) throw error;
    return response;
  }

  socket.on('message', (data: Buffer) => handleMessage(JSON.parse(data.toString()) as JanusMessage));
  // Every 'error' is followed by 'close'.
  socket.on('error', () => undefined);
  socket.on('close', () => {
    onClose();
    responseListeners.forEach((listener) => listener(null));
    handleListeners.forEach((listeners) => listeners.onClose());
  });
  await once(socket, 'open').catch(() => Promise.reject(createUnavailableError()));

  const id = await sendRequest({ janus: 'create' }).then(getCreatedId, (error: unknown) => {
    socket.terminate();
    throw error;
  });
  const keepaliveTimer = setInterval(() => {
    sendRequest({ janus: 'keepalive', session_id: id }).catch(() => socket.terminate());
  }, KEEPALIVE_INTERVAL_MS);
  socket.on('close', () => clearInterval(keepaliveTimer));

  return {
    id,
    sendRequest,
    attachHandle: async (listeners) => {
      const response = await sendRequest({ janus: 'attach', session_id: id, plugin: 'janus.plugin.videoroom' });
      if (listeners) handleListeners.set(getCreatedId(response), listeners);
      return getCreatedId(response);
    },
    close: () => {
      handleListeners.clear();
      socket.terminate();
    },
  };
}
