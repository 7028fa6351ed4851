import { type BadgeDecision, type BadgeRequest, badgeRoutes, type NewBadgeRequest } from '@short-video/contract/badges';
import type { PageQueryInput } from '@short-video/contract/pagination';
import { userRoutes, type UserUpdate } from '@short-video/contract/users';
import type { SendRequest } from '../send-request';

export function createUsersApi(sendRequest: SendRequest) {
  return {
    getMe: () => sendRequest(userRoutes.getMe, {}),
    updateMe: (body: UserUpdate) => sendRequest(userRoutes.updateMe, { body }),
    getProfile: (id: string) => sendRequest(userRoutes.getProfile, { params: { id } }),
    getProfileByHandle: (handle: string) => sendRequest(userRoutes.getProfileByHandle, { params: { handle } }),
    suggestMentions: (prefix: string) => sendRequest(userRoutes.suggestMentions, { query: { prefix } }),
    createBadgeRequest: (body: NewBadgeRequest) => sendRequest(badgeRoutes.createBadgeRequest, { body }),
    getLatestBadgeRequest: () => sendRequest(badgeRoutes.getLatestBadgeRequest, {}),
    listBadgeRequests: (query: PageQueryInput & { status?: BadgeRequest['status'] } = {}) =>
      sendRequest(badgeRoutes.listBadgeRequests, { query }),
    decideBadgeRequest: (id: string, status: BadgeDecision) =>
      sendRequest(badgeRoutes.decideBadgeRequest, { params: { id }, body: { status } }),
    revokeBadge: (userId: string) => sendRequest(badgeRoutes.revokeBadge, { params: { id: userId } }),
  };
}
