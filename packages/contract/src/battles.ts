import { z } from 'zod';
import { defineServerEvent } from './realtime';
import { defineRoute, idParamsSchema, idSchema, timestampSchema } from './route';

export const BATTLE_DURATION_SEC = 300;
export const BATTLE_INVITATION_LIFETIME_SEC = 30;
const MAX_INVITATIONS_PER_MINUTE = 10;

/** Side A is the stream of the host who invited. */
export const battleSchema = z.object({
  id: z.string(),
  streamAId: z.string(),
  streamBId: z.string(),
  hostAId: z.string(),
  hostBId: z.string(),
  /** An invitation that is withdrawn or expires is also `declined`. */
  status: z.enum(['invited', 'declined', 'active', 'ended']),
  startedAt: timestampSchema.nullable(),
  durationSec: z.number(),
  /** Until the deadline, by the server's clock at the time of the response. */
  remainingMs: z.number(),
  scoreA: z.number(),
  scoreB: z.number(),
  winner: z.enum(['A', 'B', 'tie']).nullable(),
});
export type Battle = z.infer<typeof battleSchema>;

const newBattleSchema = z.object({ id: idSchema, opponentStreamId: idSchema });
export type NewBattle = z.infer<typeof newBattleSchema>;

const battleRoute = { params: idParamsSchema, response: battleSchema };

export const battleRoutes = {
  inviteToBattle: defineRoute({
    method: 'POST',
    path: '/v1/battles',
    body: newBattleSchema,
    response: battleSchema,
    maxRequestsPerMinute: MAX_INVITATIONS_PER_MINUTE,
  }),
  acceptBattle: defineRoute({ method: 'POST', path: '/v1/battles/:id/accept', ...battleRoute }),
  /** Declines or withdraws an invitation, or ends an active battle at its current score. */
  endBattle: defineRoute({ method: 'POST', path: '/v1/battles/:id/end', ...battleRoute }),
};

/** An invitation and its refusal go to the two hosts. Every later change goes to both rooms. */
export const battleUpdateEvent = defineServerEvent({ name: 'battle:update', payload: battleSchema });
