import type { LiveStream } from '@short-video/contract/live';
import { liveClientEvents, MAX_LIKES_PER_EVENT } from '@short-video/contract/live-activity';
import { useRef, useState } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { playHaptic } from '../../ui/haptics';
import { showErrorToast } from '../../ui/Toast';

/** `likeCount` includes the user's taps at once. One event is in flight at a time, and carries the taps since the last. */
export function useLiveLikes({ id: streamId, likes }: LiveStream): { likeCount: number; addLike: () => void } {
  const { realtime } = useDependencies();
  const [optimisticCount, setOptimisticCount] = useState(0);
  const unacknowledgedCount = useRef(0);

  async function sendLikes(): Promise<void> {
    while (unacknowledgedCount.current > 0) {
      const count = Math.min(unacknowledgedCount.current, MAX_LIKES_PER_EVENT);
      await realtime.sendEvent(liveClientEvents.like, { streamId, count });
      unacknowledgedCount.current -= count;
    }
  }

  function rollBackLikes(error: unknown): void {
    unacknowledgedCount.current = 0;
    setOptimisticCount(0);
    showErrorToast(error);
  }

  return {
    likeCount: Math.max(likes, optimisticCount),
    addLike: () => {
      playHaptic();
      setOptimisticCount((count) => Math.max(likes, count) + 1);
      unacknowledgedCount.current += 1;
      if (unacknowledgedCount.current === 1) sendLikes().catch(rollBackLikes);
    },
  };
}
