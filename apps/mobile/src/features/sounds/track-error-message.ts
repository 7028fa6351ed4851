import { hasErrorCode } from '@short-video/contract/errors';
import { getErrorMessage } from '../../errors/error-messages';

/** The app's default messages for these error codes describe a video. */
export function getTrackErrorMessage(error: unknown): string {
  if (hasErrorCode(error, 'duration_too_long')) return 'That track is too long. Choose a shorter one.';
  if (hasErrorCode(error, 'file_too_large')) return 'That file is too large. Try it as an MP3 or M4A.';
  if (hasErrorCode(error, 'format_unsupported')) return 'That isn’t an audio file we can play. Choose another one.';
  return getErrorMessage(error);
}
