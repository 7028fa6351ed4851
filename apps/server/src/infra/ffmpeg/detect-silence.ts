import { stat } from 'node:fs/promises';
import path from 'node:path';
import { runFfmpeg, UNTRUSTED_INPUT_OPTIONS } from './ffmpeg';

const SILENCE_THRESHOLD_DB = -60;

/** Whether every channel of the file stays below SILENCE_THRESHOLD_DB. Decoding ends at the first louder frame. */
export async function isSilentFile(localPath: string, workDirectory: string, signal?: AbortSignal): Promise<boolean> {
  const outputPath = path.join(workDirectory, 'first-audible-frame.pcm');
  const filter = `silenceremove=start_periods=1:start_threshold=${SILENCE_THRESHOLD_DB}dB`;
  const outputOptions = ['-map', '0:a:0', '-af', filter, '-frames:a', '1', '-f', 's16le'];
  await runFfmpeg([...UNTRUSTED_INPUT_OPTIONS, '-i', localPath, ...outputOptions, outputPath], { signal });
  return (await stat(outputPath)).size === 0;
}
