import { followRoutes } from '@short-video/contract/follows';
import type { SendRequest } from '../send-request';

export function createFollowsApi(sendRequest: SendRequest) {
  return {
    followUser: (id: string) => sendRequest(followRoutes.followUser, { params: { id } }),
    unfollowUser: (id: string) => sendRequest(followRoutes.unfollowUser, { params: { id } }),
  };
}
