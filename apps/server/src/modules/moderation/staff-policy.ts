import { ApiError } from '@short-video/contract/errors';
import { isStaffRole } from '@short-video/contract/staff-users';
import type { Role } from '@short-video/contract/users';
import type { Caller } from '../../infra/caller';

export type StaffCaller = Pick<Caller, 'viewerId' | 'role'>;

/** A moderator does not review their own case or appeal. An admin may, because they can be the only staff member. */
export function assertMayReview(caller: StaffCaller, authorId: string): void {
  if (authorId === caller.viewerId && caller.role !== 'admin') {
    throw new ApiError('self_not_allowed', `authorId=${authorId} is the caller`);
  }
}

/** Nobody manages their own account, so that an admin cannot lock themselves out. Only an admin manages staff. */
export function assertMayManage(caller: StaffCaller, user: { id: string; role: Role }): void {
  if (user.id === caller.viewerId) throw new ApiError('self_not_allowed', `userId=${user.id} is the caller`);
  if (isStaffRole(user.role) && caller.role !== 'admin') {
    throw new ApiError('staff_protected', `userId=${user.id} has role=${user.role}, which only role=admin manages`);
  }
}
