import { giftRoutes, type NewGiftSend } from '@short-video/contract/gifts';
import type { SendRequest } from '../send-request';

export function createGiftsApi(sendRequest: SendRequest) {
  return {
    listGifts: () => sendRequest(giftRoutes.listGifts, {}),
    sendGift: (body: NewGiftSend) => sendRequest(giftRoutes.sendGift, { body }),
  };
}
