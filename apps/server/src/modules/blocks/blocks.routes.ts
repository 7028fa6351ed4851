import { blockRoutes } from '@short-video/contract/blocks';
import { handleRoute } from '../../infra/http/route-handler';
import { deleteBlock } from './blocks.repository';
import { blockUser, listBlockedUsers } from './blocks.service';

export const blockHandlers = [
  handleRoute(blockRoutes.blockUser, (context, { viewerId, params }) =>
    blockUser(context, { blockerId: viewerId, blockedId: params.id }),
  ),
  handleRoute(blockRoutes.unblockUser, (context, { viewerId, params }) =>
    deleteBlock(context, { blockerId: viewerId, blockedId: params.id }),
  ),
  handleRoute(blockRoutes.listBlockedUsers, (context, { viewerId, query }) =>
    listBlockedUsers(context, { viewerId, query }),
  ),
];
