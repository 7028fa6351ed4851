import { battleRoutes, type NewBattle } from '@short-video/contract/battles';
import type { SendRequest } from '../send-request';

export function createBattlesApi(sendRequest: SendRequest) {
  return {
    inviteToBattle: (body: NewBattle) => sendRequest(battleRoutes.inviteToBattle, { body }),
    acceptBattle: (id: string) => sendRequest(battleRoutes.acceptBattle, { params: { id } }),
    endBattle: (id: string) => sendRequest(battleRoutes.endBattle, { params: { id } }),
  };
}
