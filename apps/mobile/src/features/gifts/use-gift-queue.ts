import type { Gift } from '@short-video/contract/gifts';
import type { UserSummary } from '@short-video/contract/users';
import { useCallback, useState } from 'react';

/** Bounds how far the animations can lag behind a busy room. */
const MAX_WAITING_GIFT_COUNT = 5;

export interface SentGift {
  id: string;
  gift: Gift;
  sender: Pick<UserSummary, 'name' | 'photoUrl'>;
}

interface GiftQueue {
  currentGift: SentGift | undefined;
  enqueueGift: (sentGift: SentGift) => void;
  dequeueGift: () => void;
}

function addToQueue([currentGift, ...waitingGifts]: SentGift[], sentGift: SentGift): SentGift[] {
  if (!currentGift) return [sentGift];
  const sortedGifts = [...waitingGifts, sentGift].sort((first, second) => second.gift.coinCost - first.gift.coinCost);
  return [currentGift, ...sortedGifts.slice(0, MAX_WAITING_GIFT_COUNT)];
}

/** Plays one gift at a time. The most expensive waiting gift is next, and a full queue drops the cheapest. */
export function useGiftQueue(): GiftQueue {
  const [queue, setQueue] = useState<SentGift[]>([]);
  return {
    currentGift: queue[0],
    enqueueGift: useCallback((sentGift) => setQueue((gifts) => addToQueue(gifts, sentGift)), []),
    dequeueGift: useCallback(() => setQueue((gifts) => gifts.slice(1)), []),
  };
}
