import path from 'node:path';
import { ApiError } from '@short-video/contract/errors';
import type { Context } from '../../context';
import { isInputError, runFfmpeg, UNTRUSTED_INPUT_OPTIONS } from '../../infra/ffmpeg/ffmpeg';
import { runInTemporaryDirectory } from '../../infra/temporary-directory';
import { createMediaKey, type MediaLocation } from '../media/media-keys';
import type { AudioFile } from './uploaded-media.service';

/** Stores the audio stream of `file` as faststart AAC without metadata, and returns its key. */
export async function storeAudio(
  context: Context,
  { localPath, audio }: Pick<AudioFile, 'localPath' | 'audio'>,
  location: MediaLocation,
): Promise<string> {
  const isConformant = audio.codec === 'aac' && audio.channelCount <= 2;
  const codecOptions = isConformant ? '-c:a copy' : '-ac 2 -ar 48000 -c:a aac -aac_coder fast -b:a 128k';
  const outputOptions = `-map 0:${audio.index} ${codecOptions} -map_metadata -1 -map_chapters -1 -movflags +faststart`;

  return runInTemporaryDirectory(async (directory) => {
    const outputPath = path.join(directory, 'audio.m4a');
    await runFfmpeg([...UNTRUSTED_INPUT_OPTIONS, '-i', localPath, ...outputOptions.split(' '), outputPath]).catch(
      (error: unknown) => {
        if (!isInputError(error)) throw error;
        throw new ApiError('file_truncated', `the audio stream with codec=${audio.codec} is truncated or corrupt`);
      },
    );
    const key = createMediaKey(location, 'm4a');
    await context.storage.putFile(key, outputPath);
    return key;
  });
}
