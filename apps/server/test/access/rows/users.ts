import { randomUUID } from 'node:crypto';
import { badgeRoutes } from '@short-video/contract/badges';
import { blockRoutes } from '@short-video/contract/blocks';
import { followRoutes } from '@short-video/contract/follows';
import { userRoutes } from '@short-video/contract/users';
import type { AccessRow } from '../access-row';

const requestOwner = ({ owner }) => ({ params: { id: owner.id } });

async function sendFollowRequestToCaller({ owner, caller }) {
  await caller.api.updateMe({ privacy: { followerApproval: true } });
  await owner.api.followUser(caller.id);
  return requestOwner({ owner });
}

async function requestBadgeApproval({ owner }) {
  const { id } = await owner.api.createBadgeRequest({ id: randomUUID(), reason: 'It is me' });
  return { params: { id }, body: { status: 'approved' } };
}

export const rows: AccessRow[] = [
  { route: userRoutes.getMe, unrelated: 200, blocked: 200 },
  { route: userRoutes.updateMe, createRequest: () => ({ body: { bio: 'Hello' } }), unrelated: 200, blocked: 200 },
  { route: userRoutes.getProfile, createRequest: requestOwner, unrelated: 200, blocked: 404 },
  { route: followRoutes.followUser, createRequest: requestOwner, unrelated: 200, blocked: 404 },
  { route: followRoutes.unfollowUser, createRequest: requestOwner, unrelated: 204, blocked: 204 },
  {
    route: userRoutes.getProfileByHandle,
    createRequest: ({ owner }) => ({ params: { handle: owner.handle } }),
    unrelated: 200,
    blocked: 404,
  },
  {
    route: userRoutes.suggestMentions,
    createRequest: ({ owner }) => ({ query: { prefix: owner.handle } }),
    unrelated: 200,
    blocked: 200,
  },
  { route: followRoutes.listFollowers, createRequest: requestOwner, unrelated: 200, blocked: 404 },
  { route: followRoutes.listFollowing, createRequest: requestOwner, unrelated: 200, blocked: 404 },
  { route: followRoutes.removeFollower, createRequest: requestOwner, unrelated: 204, blocked: 204 },
  { route: followRoutes.listFollowRequests, createRequest: sendFollowRequestToCaller, unrelated: 200, blocked: 200 },
  { route: followRoutes.approveFollowRequest, createRequest: sendFollowRequestToCaller, unrelated: 204, blocked: 404 },
  { route: blockRoutes.blockUser, createRequest: requestOwner, unrelated: 204, blocked: 204 },
  { route: blockRoutes.unblockUser, createRequest: requestOwner, unrelated: 204, blocked: 204 },
  { route: blockRoutes.listBlockedUsers, unrelated: 200, blocked: 200 },
  {
    route: badgeRoutes.createBadgeRequest,
    createRequest: () => ({ body: { id: randomUUID(), reason: 'It is me' } }),
    unrelated: 200,
    blocked: 200,
  },
  { route: badgeRoutes.getLatestBadgeRequest, unrelated: 200, blocked: 200 },
  { route: badgeRoutes.listBadgeRequests, unrelated: 403, blocked: 403 },
  { route: badgeRoutes.decideBadgeRequest, createRequest: requestBadgeApproval, unrelated: 403, blocked: 403 },
  { route: badgeRoutes.revokeBadge, createRequest: requestOwner, unrelated: 403, blocked: 403 },
];
