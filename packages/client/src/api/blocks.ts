import { blockRoutes } from '@short-video/contract/blocks';
import type { PageQueryInput } from '@short-video/contract/pagination';
import type { SendRequest } from '../send-request';

export function createBlocksApi(sendRequest: SendRequest) {
  return {
    blockUser: (id: string) => sendRequest(blockRoutes.blockUser, { params: { id } }),
    unblockUser: (id: string) => sendRequest(blockRoutes.unblockUser, { params: { id } }),
    listBlockedUsers: (query: PageQueryInput = {}) => sendRequest(blockRoutes.listBlockedUsers, { query }),
  };
}
