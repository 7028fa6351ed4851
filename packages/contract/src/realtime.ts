import type { z } from 'zod';

/** An event that the client emits. The server acknowledges it with `response`, or with `{ error }`. */
export interface ClientEvent {
  name: `${string}:${string}`;
  payload: z.ZodType;
  response?: z.ZodObject;
}

/** An event that the server emits. */
export interface ServerEvent<Payload> {
  name: `${string}:${string}`;
  payload: z.ZodType<Payload>;
}

export type EventInput<E extends ClientEvent> = z.input<E['payload']>;
export type EventResponse<E extends ClientEvent> = E extends { response: z.ZodType } ? z.output<E['response']> : void;

export function defineClientEvent<const E extends ClientEvent>(event: E): E {
  return event;
}

export function defineServerEvent<Payload>(event: ServerEvent<Payload>): ServerEvent<Payload> {
  return event;
}
