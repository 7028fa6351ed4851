import { setPriority } from 'node:os';
import { execa, ExecaError } from 'execa';
import { HOUR_MS } from '../clock';
import { StartupError } from '../startup-error';

/** Goes before every user-supplied input. Without it, a playlist makes ffmpeg read other files and URLs. */
export const UNTRUSTED_INPUT_OPTIONS = [
  '-protocol_whitelist',
  'file',
  '-format_whitelist',
  'mov,matroska,gif,mp3,wav,ogg,aac,flac',
];

interface FfmpegOptions {
  /** From 0 to 19. The default leaves the CPU to the API and the database when they need it. */
  niceness?: number;
  signal?: AbortSignal;
}

export async function runFfmpeg(
  ffmpegArguments: string[],
  { niceness = 15, signal }: FfmpegOptions = {},
): Promise<void> {
  const subprocess = execa('ffmpeg', ['-nostdin', '-y', '-loglevel', 'error', ...ffmpegArguments], {
    cancelSignal: signal,
    killSignal: 'SIGKILL',
    timeout: HOUR_MS,
  });
  if (subprocess.pid) setPriority(subprocess.pid, niceness);
  await subprocess;
}

/** Whether ffmpeg failed because of its input. A signal or a full disk is worth another attempt. */
export function isInputError(error: unknown): boolean {
  if (!(error instanceof ExecaError)) return false;
  // ffmpeg exits with 255 after SIGINT or SIGTERM.
  const hasFailedItself = error.exitCode !== undefined && error.exitCode !== 255;
  return error.timedOut || (hasFailedItself && !error.message.includes('No space left on device'));
}

export async function checkFfmpeg(): Promise<void> {
  const { stdout, failed } = await execa('ffmpeg', ['-hide_banner', '-buildconf'], { reject: false });
  if (failed) throw new StartupError('ffmpeg was not found. Install ffmpeg 5.1 or later and add it to PATH.');

  const missingLibraries = ['libx264', 'libzimg'].filter((name) => !stdout.includes(`--enable-${name}`));
  if (missingLibraries.length > 0) {
    throw new StartupError(
      `The ffmpeg on PATH was built without ${missingLibraries.join(' and ')}. Install a full build.`,
    );
  }
}
