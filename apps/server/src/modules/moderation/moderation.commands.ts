import { emailSchema } from '@short-video/contract/auth';
import { ApiError } from '@short-video/contract/errors';
import { roleSchema } from '@short-video/contract/users';
import type { Context } from '../../context';
import { runTransaction } from '../../infra/database/database';
import type { AdminCommand } from '../../server-module';
import { revokeUserAccess } from '../account-lifecycle/revocation.service';
import { recordStaffAction } from '../audit/audit.repository';
import { deleteAllSessions } from '../auth/sessions.repository';
import { findUserByEmail, type UserRow } from '../users/users.repository';
import { applyRole } from './managed-users.service';

async function requireUserByEmail(context: Context, emailArgument: string | undefined): Promise<UserRow> {
  const email = emailSchema.safeParse(emailArgument).data;
  const user = email && (await findUserByEmail(context, email));
  if (!user) throw new ApiError('not_found', `EMAIL=${emailArgument} has no account`);
  return user;
}

async function grantRole(context: Context, [emailArgument, roleArgument]: string[]): Promise<string> {
  const role = roleSchema.safeParse(roleArgument).data;
  if (!role) {
    throw new ApiError('validation_failed', `ROLE=${roleArgument} is not one of ${roleSchema.options.join(', ')}`);
  }
  const user = await requireUserByEmail(context, emailArgument);
  await runTransaction(context, (transaction) => applyRole(transaction, { actorId: null, user, role }));
  return `@${user.handle} now has the role ${role}.`;
}

async function revokeUserSessions(context: Context, [emailArgument]: string[]): Promise<string> {
  const user = await requireUserByEmail(context, emailArgument);
  await revokeUserAccess(context, user.id);
  await recordStaffAction(context, { actorId: null, action: 'sessions_revoked', userId: user.id });
  return `@${user.handle} is signed out on every device.`;
}

async function revokeAllSessions(context: Context): Promise<string> {
  await deleteAllSessions(context);
  context.io.disconnectSockets();
  await recordStaffAction(context, { actorId: null, action: 'sessions_revoked', detail: 'Every account' });
  return 'Every account is signed out on every device.';
}

export const moderationCommands: AdminCommand[] = [
  { name: 'grant-role', argumentNames: ['EMAIL', 'ROLE'], run: grantRole },
  { name: 'revoke-sessions', argumentNames: ['EMAIL'], run: revokeUserSessions },
  { name: 'revoke-all-sessions', argumentNames: [], run: revokeAllSessions },
];
