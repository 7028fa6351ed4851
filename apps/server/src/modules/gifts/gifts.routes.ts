import { giftRoutes } from '@short-video/contract/gifts';
import { handleRoute } from '../../infra/http/route-handler';
import { GIFT_CATALOGUE } from './gift-catalogue';
import { sendGift } from './gifts.service';

export const giftHandlers = [
  handleRoute(giftRoutes.listGifts, () => ({ items: Object.values(GIFT_CATALOGUE), nextCursor: null })),
  handleRoute(giftRoutes.sendGift, sendGift),
];
