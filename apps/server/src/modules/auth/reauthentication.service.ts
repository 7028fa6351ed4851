import { APP_NAME } from '@short-video/contract/app-links';
import { RECENT_AUTHENTICATION_MINUTES } from '@short-video/contract/auth';
import { ApiError } from '@short-video/contract/errors';
import type { Context } from '../../context';
import { addMs, MINUTE_MS } from '../../infra/clock';
import { getUser } from '../users/users.repository';
import { redeemCode, sendCode } from './login-codes.service';
import { isAuthenticatedSince, type SessionParams, updateSession } from './sessions.repository';

export async function sendReauthenticationCode(context: Context, { userId, sessionId }: SessionParams): Promise<void> {
  const { email, handle } = await getUser(context, userId);
  await sendCode(context, { email, purpose: `reauthentication:${sessionId}` }, ({ code }) => ({
    subject: `${code} confirms it’s you on ${APP_NAME}`,
    text: `A device that is signed in as @${handle} asked to change your email address. Enter ${code} there to allow it. Never share this code.`,
  }));
}

export async function reauthenticateSession(
  context: Context,
  { userId, sessionId, code }: SessionParams & { code: string },
): Promise<void> {
  const { email } = await getUser(context, userId);
  await redeemCode(context, { email, code, purpose: `reauthentication:${sessionId}` });
  await updateSession(context, sessionId, { authenticatedAt: context.clock.now() });
}

/** Guards a change that would let the holder of a stolen session token keep the account. */
export async function assertRecentAuthentication(context: Context, sessionId: string): Promise<void> {
  const since = addMs(context.clock.now(), -RECENT_AUTHENTICATION_MINUTES * MINUTE_MS);
  if (!(await isAuthenticatedSince(context, sessionId, since))) {
    throw new ApiError(
      'reauthentication_required',
      `sessionId=${sessionId} was authenticated more than ${RECENT_AUTHENTICATION_MINUTES} minutes ago`,
    );
  }
}
