import { battleRoutes } from '@short-video/contract/battles';
import { handleRoute } from '../../infra/http/route-handler';
import { acceptBattle, endBattle, inviteToBattle } from './battles.service';

export const battleHandlers = [
  handleRoute(battleRoutes.inviteToBattle, inviteToBattle),
  handleRoute(battleRoutes.acceptBattle, (context, { viewerId, params }) =>
    acceptBattle(context, { viewerId, battleId: params.id }),
  ),
  handleRoute(battleRoutes.endBattle, (context, { viewerId, params }) =>
    endBattle(context, { viewerId, battleId: params.id }),
  ),
];
