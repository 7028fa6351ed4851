import { randomUUID } from 'node:crypto';
import { type Battle, BATTLE_DURATION_SEC } from '@short-video/contract/battles';
import type { LiveStream, LiveStreamDetail } from '@short-video/contract/live';
import { buildUser } from './builders';

export function buildLiveStream({ host = buildUser(), ...fields }: Partial<LiveStreamDetail> = {}): LiveStreamDetail {
  return {
    id: randomUUID(),
    hostId: host.id,
    host,
    title: 'Sunrise walk',
    audience: 'everyone',
    status: 'live',
    startedAt: new Date().toISOString(),
    endedAt: null,
    guestIds: [],
    viewerCount: 0,
    peakViewers: 0,
    totalViewers: 0,
    likes: 0,
    comments: 0,
    coinsEarned: null,
    guestState: 'none',
    isMuted: false,
    battle: null,
    ...fields,
  };
}

export function buildBattle(streamA: LiveStream, streamB: LiveStream, fields: Partial<Battle> = {}): Battle {
  return {
    id: randomUUID(),
    streamAId: streamA.id,
    streamBId: streamB.id,
    hostAId: streamA.hostId,
    hostBId: streamB.hostId,
    status: 'active',
    startedAt: new Date().toISOString(),
    durationSec: BATTLE_DURATION_SEC,
    remainingMs: BATTLE_DURATION_SEC * 1000,
    scoreA: 0,
    scoreB: 0,
    winner: null,
    ...fields,
  };
}
