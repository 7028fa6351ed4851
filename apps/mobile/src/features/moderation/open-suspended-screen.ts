import { hasErrorCode } from '@short-video/contract/errors';
import { type Notice, noticeSchema } from '@short-video/contract/moderation';
import { router } from 'expo-router';

// Not a route parameter, so that a link cannot show a forged notice.
let suspensionNotice: Notice | undefined;

export function getSuspensionNotice(): Notice | undefined {
  return suspensionNotice;
}

/** Does nothing unless `error` is an `account_suspended` error with its notice. */
export function openSuspendedScreen(error: unknown): void {
  suspensionNotice = hasErrorCode(error, 'account_suspended') ? noticeSchema.safeParse(error.data).data : undefined;
  if (suspensionNotice) router.replace('/suspended');
}
