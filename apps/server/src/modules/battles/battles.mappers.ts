import { type Battle, BATTLE_DURATION_SEC } from '@short-video/contract/battles';
import type { Context } from '../../context';
import type { BattleRow } from './battles.repository';

export function getFinalStatus({ startedAt }: BattleRow): 'declined' | 'ended' {
  return startedAt ? 'ended' : 'declined';
}

function getWinner({ invitingScore, invitedScore }: BattleRow): Battle['winner'] {
  if (invitingScore === invitedScore) return 'tie';
  return invitingScore > invitedScore ? 'A' : 'B';
}

/** A battle is finished from its deadline on, also before the job has stored that. */
export function toBattle({ clock }: Context, row: BattleRow): Battle {
  const remainingMs = Math.max(0, row.endsAt.getTime() - clock.now().getTime());
  const status = remainingMs > 0 ? row.status : getFinalStatus(row);
  return {
    id: row.id,
    streamAId: row.invitingStreamId,
    streamBId: row.invitedStreamId,
    hostAId: row.invitingHostId,
    hostBId: row.invitedHostId,
    status,
    startedAt: row.startedAt?.toISOString() ?? null,
    durationSec: BATTLE_DURATION_SEC,
    remainingMs,
    scoreA: row.invitingScore,
    scoreB: row.invitedScore,
    winner: status === 'ended' ? getWinner(row) : null,
  };
}
