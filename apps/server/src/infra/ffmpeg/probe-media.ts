import { ApiError } from '@short-video/contract/errors';
import { execa, ExecaError } from 'execa';
import { isInputError, UNTRUSTED_INPUT_OPTIONS } from './ffmpeg';
import { type MediaInfo, parseMediaInfo } from './media-info';

const PROBE_TIMEOUT_MS = 25_000;
const TRUNCATION_WARNING_PATTERN = /moov atom not found|Packet corrupt|partial file|ended prematurely/;

/** `label` names the file in error messages, for example `uploadId=ID`. */
export async function probeMedia(filePath: string, label: string): Promise<MediaInfo> {
  // A truncated file can have a complete header. -count_packets reads to the end without decoding.
  const probeOptions = '-loglevel warning -count_packets -show_streams -show_format -of json'.split(' ');
  const result = await execa('ffprobe', [...probeOptions, ...UNTRUSTED_INPUT_OPTIONS, '-i', filePath], {
    timeout: PROBE_TIMEOUT_MS,
    reject: false,
  });
  if (TRUNCATION_WARNING_PATTERN.test(result.stderr)) throw new ApiError('file_truncated', `${label} is truncated`);
  if (isInputError(result))
    throw new ApiError('format_unsupported', `${label} is not in a supported video or audio format`);
  if (result instanceof ExecaError) throw new Error(`ffprobe did not finish for ${label}`, { cause: result });

  const mediaInfo = parseMediaInfo(result.stdout);
  if (mediaInfo.durationSec <= 0) throw new ApiError('format_unsupported', `${label} declares no duration`);
  return mediaInfo;
}
