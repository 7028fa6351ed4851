import { access, constants, copyFile, mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import send from '@fastify/send';
import { ApiError } from '@short-video/contract/errors';
import { FileStore } from '@tus/file-store';
import { glob } from 'tinyglobby';
import type { Config } from '../../config';
import { StartupError } from '../startup-error';
import type { Storage } from './storage';

const READ_BUFFER_BYTE_COUNT = 256 * 1024;

async function prepareRootDirectory(rootDirectory: string): Promise<void> {
  try {
    await mkdir(rootDirectory, { recursive: true });
    await access(rootDirectory, constants.W_OK);
  } catch (cause) {
    throw new StartupError(`Cannot write to MEDIA_DIRECTORY=${rootDirectory} (${String(cause)}).`);
  }
}

export async function createDiskStorage(config: Config): Promise<Storage> {
  const { MEDIA_DIRECTORY: rootDirectory, MEDIA_REDIRECT_PATH: redirectPath } = config;
  await prepareRootDirectory(rootDirectory);
  const getPath = (key: string): string => path.join(rootDirectory, key);

  async function putFile(key: string, localPath: string): Promise<void> {
    await mkdir(path.dirname(getPath(key)), { recursive: true });
    await copyFile(localPath, getPath(key), constants.COPYFILE_FICLONE);
    // The file reaches the disk before a committed row refers to it.
    const file = await open(getPath(key), 'r+');
    await file.sync().finally(() => file.close());
  }

  return {
    uploadStore: new FileStore({ directory: rootDirectory }),
    putFile,
    getLocalPath: (key) => Promise.resolve(getPath(key)),
    openReadStream: async (key) => (await open(getPath(key))).createReadStream(),
    copyFile: (sourceKey, targetKey) => putFile(targetKey, getPath(sourceKey)),
    listKeys: (directoryPrefix) => glob(`${directoryPrefix}/**`, { cwd: rootDirectory }),
    deleteFiles: (keyPrefix) => rm(getPath(keyPrefix), { recursive: true, force: true }),
    sendFile: async (key, request, reply) => {
      // nginx then sends the file itself, from an internal location.
      if (redirectPath) return reply.header('X-Accel-Redirect', `${redirectPath}/${key}`).send();

      const { statusCode, headers, stream } = await send(request.raw, key, {
        root: rootDirectory,
        cacheControl: false,
        highWaterMark: READ_BUFFER_BYTE_COUNT,
      });
      if (statusCode === 404) throw new ApiError('not_found', `media key=${key} not found`);
      await reply.code(statusCode).headers(headers).send(stream);
    },
  };
}
