import { followRoutes } from '@short-video/contract/follows';
import { userRoutes } from '@short-video/contract/users';
import type { AccessRow } from '../access-row';

const requestOwner = ({ owner }) => ({ params: { id: owner.id } });

export const rows: AccessRow[] = [
  { route: userRoutes.getMe, unrelated: 200, blocked: 200 },
  { route: userRoutes.updateMe, createRequest: () => ({ body: { bio: 'Hello' } }), unrelated: 200, blocked: 200 },
  { route: userRoutes.getProfile, createRequest: requestOwner, unrelated: 200, blocked: 404 },
  { route: followRoutes.followUser, createRequest: requestOwner, unrelated: 200, blocked: 404 },
  { route: followRoutes.unfollowUser, createRequest: requestOwner, unrelated: 204, blocked: 204 },
];
