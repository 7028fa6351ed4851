import { APP_NAME } from '@short-video/contract/app-links';
import type { EmailCode } from '@short-video/contract/auth';
import { ApiError } from '@short-video/contract/errors';
import type { User } from '@short-video/contract/users';
import type { Context } from '../../context';
import { isConstraintViolation } from '../../infra/database/database';
import { getUser, updateUser } from '../users/users.repository';
import { getMe } from '../users/users.service';
import { redeemCode, sendCode } from './login-codes.service';
import { assertRecentAuthentication } from './reauthentication.service';
import type { SessionParams } from './sessions.repository';
import { revokeOtherSessions } from './sessions.service';

export async function requestEmailChange(
  context: Context,
  { userId, sessionId, email }: SessionParams & { email: string },
): Promise<void> {
  await assertRecentAuthentication(context, sessionId);
  await sendCode(context, { email, purpose: `email-change:${userId}` }, ({ code }) => ({
    subject: `${code} confirms your new ${APP_NAME} email address`,
    text: `Enter ${code} in the app to use this address for your account.`,
  }));
}

/** `email_taken` is thrown after the code check, so only the owner of an address learns that it has an account. */
export async function changeEmail(
  context: Context,
  { userId, sessionId, email, code }: SessionParams & EmailCode,
): Promise<User> {
  await redeemCode(context, { email, code, purpose: `email-change:${userId}` });
  const { email: previousEmail, handle } = await getUser(context, userId);
  await updateUser(context, userId, { email }).catch((error: unknown) => {
    throw isConstraintViolation(error, 'users_email_key')
      ? new ApiError('email_taken', `email=${email} belongs to another account`)
      : error;
  });
  await revokeOtherSessions(context, { userId, sessionId });

  await context.mailer
    .sendMail({
      to: previousEmail,
      subject: `Your ${APP_NAME} email address was changed`,
      text: `@${handle} now signs in with another address. If that wasn’t you, contact the people who run ${context.config.PUBLIC_URL}.`,
    })
    .catch((error: Error) => context.logger.error({ reason: error.message }, 'email change notice was not sent'));
  return getMe(context, userId);
}
