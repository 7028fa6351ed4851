import type { Profile, User, UserSummary } from '@short-video/contract/users';
import type { Context } from '../../context';
import type { UserSummaryRow } from '../access/access.selections';
import { getAgeBand } from '../access/age';
import { getMediaUrl } from '../media/media-urls';
import type { ProfileRow, UserRow } from './users.repository';

export function getAccountStatus({ clock }: Context, user: UserRow): User['status'] {
  if (user.suspendedAt && (user.suspendedUntil === null || user.suspendedUntil > clock.now())) return 'suspended';
  return user.deletionRequestedAt ? 'deleting' : 'active';
}

export function toUserSummary(context: Context, { photoKey, ...summary }: UserSummaryRow): UserSummary {
  return { ...summary, photoUrl: photoKey && getMediaUrl(context, photoKey, null) };
}

export function toProfile(context: Context, row: ProfileRow): Profile {
  return {
    ...toUserSummary(context, row.summary),
    bio: row.bio,
    links: row.links,
    counts: { followers: row.followerCount, following: row.followingCount, likes: row.likeCount },
  };
}

export function toUser(context: Context, row: ProfileRow): User {
  const { postDefault, followingVisibility, messagePermission, followerApproval } = row;
  return {
    ...toProfile(context, row),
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
