import type { Battle } from '@short-video/contract/battles';

const STATUS_ORDER: Battle['status'][] = ['invited', 'declined', 'active', 'ended'];

/** A battle as the room of one stream sees it. */
export interface BattleSide {
  score: number;
  opponentScore: number;
  opponentId: string;
  opponentStreamId: string;
}

export function getBattleSide(battle: Battle, streamId: string): BattleSide {
  const { streamAId, streamBId, hostAId, hostBId, scoreA, scoreB } = battle;
  return streamId === streamAId
    ? { score: scoreA, opponentScore: scoreB, opponentId: hostBId, opponentStreamId: streamBId }
    : { score: scoreB, opponentScore: scoreA, opponentId: hostAId, opponentStreamId: streamAId };
}

/** Updates can arrive out of order. Within one battle, the status only advances and the scores only grow. */
export function selectLaterBattle(current: Battle | null, update: Battle): Battle {
  if (current?.id !== update.id) return update;
  const statusDifference = STATUS_ORDER.indexOf(update.status) - STATUS_ORDER.indexOf(current.status);
  const scoreDifference = update.scoreA + update.scoreB - current.scoreA - current.scoreB;
  return (statusDifference || scoreDifference) >= 0 ? update : current;
}
