import { liveServerEvents } from '@short-video/contract/live-activity';
import type { ReactNode } from 'react';
import { useRealtimeEvent } from '../../realtime/use-realtime-event';
import { GiftAnimation } from '../gifts/GiftAnimation';
import { useGiftQueue } from '../gifts/use-gift-queue';

/** Plays the gifts that anyone sends in the stream. */
export function LiveGifts({ streamId }: { streamId: string }): ReactNode {
  const { currentGift, enqueueGift, dequeueGift } = useGiftQueue();
  useRealtimeEvent(liveServerEvents.gift, (sentGift) => sentGift.streamId === streamId && enqueueGift(sentGift));
  return currentGift && <GiftAnimation key={currentGift.id} {...currentGift} onEnd={dequeueGift} />;
}
