import { userRoutes, type UserUpdate } from '@short-video/contract/users';
import type { SendRequest } from '../send-request';

export function createUsersApi(sendRequest: SendRequest) {
  return {
    getMe: () => sendRequest(userRoutes.getMe, {}),
    updateMe: (body: UserUpdate) => sendRequest(userRoutes.updateMe, { body }),
    getProfile: (id: string) => sendRequest(userRoutes.getProfile, { params: { id } }),
  };
}
