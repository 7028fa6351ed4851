import type { Battle } from '@short-video/contract/battles';
import { useDebouncedValue } from '../../hooks/use-debounced-value';

const RESULT_DURATION_MS = 8000;

/** Returns the battle while it is active, and for RESULT_DURATION_MS after it has ended. */
export function useDisplayedBattle(battle: Battle | null): Battle | null {
  const endedBattleId = battle?.status === 'ended' ? battle.id : null;
  const dismissedBattleId = useDebouncedValue(endedBattleId, RESULT_DURATION_MS);
  return battle?.startedAt && battle.id !== dismissedBattleId ? battle : null;
}
