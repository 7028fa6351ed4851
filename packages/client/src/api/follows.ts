import { followRoutes } from '@short-video/contract/follows';
import type { PageQueryInput } from '@short-video/contract/pagination';
import type { SendRequest } from '../send-request';

export function createFollowsApi(sendRequest: SendRequest) {
  return {
    followUser: (id: string) => sendRequest(followRoutes.followUser, { params: { id } }),
    unfollowUser: (id: string) => sendRequest(followRoutes.unfollowUser, { params: { id } }),
    listFollowers: (id: string, query: PageQueryInput = {}) =>
      sendRequest(followRoutes.listFollowers, { params: { id }, query }),
    listFollowing: (id: string, query: PageQueryInput = {}) =>
      sendRequest(followRoutes.listFollowing, { params: { id }, query }),
    removeFollower: (id: string) => sendRequest(followRoutes.removeFollower, { params: { id } }),
    listFollowRequests: (query: PageQueryInput = {}) => sendRequest(followRoutes.listFollowRequests, { query }),
    approveFollowRequest: (id: string) => sendRequest(followRoutes.approveFollowRequest, { params: { id } }),
  };
}
