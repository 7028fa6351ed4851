import { ApiError, type ErrorCode } from '@short-video/contract/errors';

const errorMessages: Partial<Record<ErrorCode, string>> = {
  account_suspended: 'This account is suspended.',
  age_restricted: 'That needs an account whose owner is 18 or older.',
  already_resolved: 'Another moderator has already handled this.',
  birth_date_in_future: 'That date is in the future.',
  code_expired: 'That code has expired. Start again to get a new one.',
  code_incorrect: 'That code isn’t right.',
  internal_error: 'Something went wrong. Try again.',
  login_limited: 'Too many attempts. Paste the link from the latest email here instead.',
  not_found: 'This no longer exists.',
  rate_limited: 'Too many attempts. Try again in a little while.',
  role_required: 'Your account doesn’t have access to this.',
  self_not_allowed: 'You can’t do that to your own account or content.',
  service_unavailable: 'The server isn’t available right now. Try again soon.',
  staff_protected: 'Only an admin can do that to a staff account.',
  under_minimum_age: 'That would make them younger than 13. Suspend the account instead.',
};

/** Staff see the server's technical detail for a code that has no wording here. */
export function getErrorMessage(error: Error): string {
  if (!(error instanceof ApiError)) return 'Can’t connect. Check your connection and try again.';
  return errorMessages[error.code] ?? `The server refused this: ${error.message}`;
}
