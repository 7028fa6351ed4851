import type { Page } from '@short-video/contract/pagination';
import type { Profile, User, UserSummary } from '@short-video/contract/users';
import type { Context } from '../../context';
import { mapPage } from '../../infra/database/pagination';
import type { ViewerId } from '../access/access.predicates';
import type { UserSummaryRow } from '../access/access.selections';
import { getAgeBand } from '../access/age';
import { getMediaUrl } from '../media/media-urls';
import type { ProfileRow, UserRow } from './users.repository';

export function getAccountStatus({ clock }: Context, user: UserRow): User['status'] {
  if (user.suspendedAt && (user.suspendedUntil === null || user.suspendedUntil > clock.now())) return 'suspended';
  return user.deletionRequestedAt ? 'deleting' : 'active';
}

export function toUserSummary(context: Context, row: UserSummaryRow): UserSummary {
  const { id, handle, name, photoKey, verified, followState } = row;
  return { id, handle, name, verified, followState, photoUrl: photoKey && getMediaUrl(context, photoKey, null) };
}

export function toUserPage(context: Context, page: Page<{ user: UserSummaryRow }>): Page<UserSummary> {
  return mapPage(page, (row) => toUserSummary(context, row.user));
}

export function isFollowingListVisible(viewerId: ViewerId, { id, followingVisibility, summary }: ProfileRow): boolean {
  if (id === viewerId || followingVisibility === 'everyone') return true;
  return followingVisibility === 'followers' && summary.followState === 'following';
}

export function toProfile(context: Context, viewerId: ViewerId, row: ProfileRow): Profile {
  return {
    ...toUserSummary(context, row.summary),
    bio: row.bio,
    links: row.links,
    isBusiness: row.role === 'business',
    isFollower: row.isFollower,
    isFollowingListVisible: isFollowingListVisible(viewerId, row),
    counts: { followers: row.followerCount, following: row.followingCount, likes: row.likeCount },
  };
}

export function toUser(context: Context, row: ProfileRow): User {
  const { postDefault, followingVisibility, messagePermission, followerApproval } = row;
  return {
    ...toProfile(context, row.id, row),
    email: row.email,
    emailVerified: row.emailVerified,
    birthDate: row.birthDate,
    ageBand: getAgeBand(context, row),
    countryCode: row.countryCode,
    role: row.role,
    privacy: { postDefault, followingVisibility, messagePermission, followerApproval },
    status: getAccountStatus(context, row),
    createdAt: row.createdAt.toISOString(),
  };
}
