import { NetworkError } from '@short-video/client/http';
import { ApiError, type ErrorCode } from '@short-video/contract/errors';
import { accountErrorMessages } from '../features/account/error-messages';
import { authErrorMessages } from '../features/auth/error-messages';
import { commentErrorMessages } from '../features/comments/error-messages';
import { feedControlErrorMessages } from '../features/feed-controls/error-messages';
import { messagingErrorMessages } from '../features/messaging/error-messages';
import { moderationErrorMessages } from '../features/moderation/error-messages';
import { postErrorMessages } from '../features/post/error-messages';
import { profileErrorMessages } from '../features/profile/error-messages';
import { roomErrorMessages } from '../features/rooms/error-messages';
import { soundErrorMessages } from '../features/sounds/error-messages';
import { walletErrorMessages } from '../features/wallet/error-messages';

/** The user's words for each error code. */
const errorMessages: Record<ErrorCode, string> = {
  validation_failed: 'Something there isn’t right. Check it and try again.',
  invalid_cursor: 'This list is out of date. Pull down to refresh.',
  unauthenticated: 'You’ve been signed out. Sign in again.',
  role_required: 'Only staff can do that.',
  age_restricted: 'You need to be 18 or older for that.',
  not_found: 'This isn’t available.',
  id_conflict: 'That was already sent.',
  invalid_state: 'That can’t be done right now.',
  payload_too_large: 'That’s too large to send.',
  self_not_allowed: 'You can’t do that with your own account.',
  rate_limited: 'You’re going too fast. Try again in a little while.',
  internal_error: 'Something went wrong. Try again.',
  service_unavailable: 'The server isn’t available right now. Try again soon.',
  ...authErrorMessages,
  ...feedControlErrorMessages,
  ...postErrorMessages,
  ...profileErrorMessages,
  ...accountErrorMessages,
  ...commentErrorMessages,
  ...messagingErrorMessages,
  ...moderationErrorMessages,
  ...roomErrorMessages,
  ...soundErrorMessages,
  ...walletErrorMessages,
};

export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return 'Can’t connect. Check your connection and try again.';
  return errorMessages[error instanceof ApiError ? error.code : 'internal_error'];
}
