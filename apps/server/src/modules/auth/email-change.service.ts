import { APP_NAME } from '@short-video/contract/app-links';
import { type EmailCode, LOGIN_CODE_LIFETIME_MINUTES } from '@short-video/contract/auth';
import { ApiError } from '@short-video/contract/errors';
import type { User } from '@short-video/contract/users';
import type { Context } from '../../context';
import { isConstraintViolation } from '../../infra/database/database';
import { getUser, updateUser } from '../users/users.repository';
import { getMe } from '../users/users.service';
import { redeemCode, sendCode } from './login-codes.service';

export async function requestEmailChange(
  context: Context,
  { viewerId, email }: { viewerId: string; email: string },
): Promise<void> {
  await sendCode(context, { email, purpose: `email-change:${viewerId}` }, ({ code }) => ({
    to: email,
    subject: `${code} confirms your new ${APP_NAME} email address`,
    text: [
      `Enter ${code} in the app to use this address for your account.`,
      `It works once, for ${LOGIN_CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this email.`,
    ].join('\n\n'),
  }));
}

/** `email_taken` is thrown after the code check, so only the owner of an address learns that it has an account. */
export async function changeEmail(
  context: Context,
  { viewerId, email, code }: EmailCode & { viewerId: string },
): Promise<User> {
  await redeemCode(context, { email, code, purpose: `email-change:${viewerId}` });
  const { email: previousEmail, handle } = await getUser(context, viewerId);
  await updateUser(context, viewerId, { email }).catch((error: unknown) => {
    throw isConstraintViolation(error, 'users_email_key')
      ? new ApiError('email_taken', `email=${email} belongs to another account`)
      : error;
  });

  await context.mailer
    .sendMail({
      to: previousEmail,
      subject: `Your ${APP_NAME} email address was changed`,
      text: `@${handle} now signs in with another address. If that wasn’t you, contact the people who run ${context.config.PUBLIC_URL}.`,
    })
    .catch((error: Error) => context.logger.error({ reason: error.message }, 'email change notice was not sent'));
  return getMe(context, viewerId);
}
