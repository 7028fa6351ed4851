import type { Credentials, SignInResult } from '@short-video/contract/auth';
import { ApiError } from '@short-video/contract/errors';
import type { Context } from '../../context';
import { getSuspensionNotice } from '../notices/notices.repository';
import { getAccountStatus } from '../users/users.mappers';
import { findUserByEmail, updateUser } from '../users/users.repository';
import { redeemCode, redeemLoginLink } from './login-codes.service';
import { createSession } from './sessions.service';
import { startSignup } from './signups.service';

/** Returns a session, or a signupToken for an address without an account. Cancels a pending deletion. */
export async function signIn(context: Context, credentials: Credentials): Promise<SignInResult> {
  const email =
    'linkToken' in credentials
      ? await redeemLoginLink(context, credentials.linkToken)
      : await redeemCode(context, { ...credentials, purpose: 'login' });
  const user = await findUserByEmail(context, email);
  if (!user) return { signupToken: await startSignup(context, email) };

  await updateUser(context, user.id, { emailVerified: true, deletionRequestedAt: null });
  if (getAccountStatus(context, user) === 'suspended') {
    throw new ApiError(
      'account_suspended',
      `userId=${user.id} is suspended`,
      await getSuspensionNotice(context, user.id),
    );
  }
  const { deviceName, isShortLived } = credentials;
  return createSession(context, { userId: user.id, deviceName, isShortLived });
}
