import type { ClientEvent, EventResponse } from '@short-video/contract/realtime';
import type { z } from 'zod';
import type { Context } from '../../context';
import type { RealtimeSocket, SocketData } from './realtime-server';

interface EventRequest<Payload> extends SocketData {
  socket: RealtimeSocket;
  payload: Payload;
}

export interface EventHandler {
  event: ClientEvent;
  run: (context: Context, request: EventRequest<unknown>) => unknown;
}

/** `run` receives the validated payload. Its result or its error is the acknowledgement. */
export function handleEvent<E extends ClientEvent>(
  event: E,
  run: (
    context: Context,
    request: EventRequest<z.output<E['payload']>>,
  ) => Promise<EventResponse<E>> | EventResponse<E>,
): EventHandler {
  return { event, run: run as EventHandler['run'] };
}
