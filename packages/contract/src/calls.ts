import { z } from 'zod';
import { defineServerEvent } from './realtime';
import { defineRoute, idParamsSchema, idSchema, timestampSchema } from './route';
import { userSummarySchema } from './users';

export const RING_TIMEOUT_MS = 45_000;
const MAX_CALLS_PER_MINUTE = 10;

const callKindSchema = z.enum(['voice', 'video']);
export type CallKind = z.infer<typeof callKindSchema>;

const callSchema = z.object({
  id: z.string(),
  callerId: z.string(),
  calleeId: z.string(),
  /** The other party. */
  peer: userSummarySchema,
  kind: callKindSchema,
  status: z.enum(['ringing', 'connected', 'ended', 'declined', 'missed']),
  /** When the callee answered. */
  startedAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  /** 0 unless the status is `ended`. */
  durationSec: z.number(),
});
export type Call = z.infer<typeof callSchema>;

const newCallSchema = z.object({ id: idSchema, calleeId: idSchema, kind: callKindSchema });
export type NewCall = z.infer<typeof newCallSchema>;

const callRoute = { params: idParamsSchema, response: callSchema };

export const callRoutes = {
  /** If the callee is already ringing the caller, this answers that call and returns it. */
  startCall: defineRoute({
    method: 'POST',
    path: '/v1/calls',
    body: newCallSchema,
    response: callSchema,
    maxRequestsPerMinute: MAX_CALLS_PER_MINUTE,
  }),
  getCall: defineRoute({ method: 'GET', path: '/v1/calls/:id', ...callRoute }),
  answerCall: defineRoute({ method: 'POST', path: '/v1/calls/:id/answer', ...callRoute }),
  /** Hangs up. While the call rings, the callee declines it and the caller makes it missed. */
  endCall: defineRoute({ method: 'POST', path: '/v1/calls/:id/end', ...callRoute }),
  getIncomingCall: defineRoute({
    method: 'GET',
    path: '/v1/me/incoming-call',
    response: z.object({ call: callSchema.nullable() }),
  }),
};

/** Sent to every device of both parties on each change of status. */
export const callUpdateEvent = defineServerEvent({ name: 'call:update', payload: callSchema });
