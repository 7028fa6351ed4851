import { constants, copyFile, mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import send from '@fastify/send';
import { ApiError } from '@short-video/contract/errors';
import { FileStore } from '@tus/file-store';
import { glob } from 'tinyglobby';
import type { Storage } from './storage';

const READ_BUFFER_BYTE_COUNT = 256 * 1024;

export function createDiskStorage(rootDirectory: string): Storage {
  const getPath = (key: string): string => path.join(rootDirectory, key);

  async function putFile(key: string, localPath: string): Promise<void> {
    await mkdir(path.dirname(getPath(key)), { recursive: true });
    await copyFile(localPath, getPath(key), constants.COPYFILE_FICLONE);
    // The file reaches the disk before a committed row refers to it.
    const file = await open(getPath(key), 'r+');
    await file.sync().finally(() => file.close());
  }

  return {
    uploadStore: new FileStore({ directory: getPath('uploads') }),
    putFile,
    getLocalPath: (key) => Promise.resolve(getPath(key)),
    openReadStream: async (key) => (await open(getPath(key))).createReadStream(),
    copyFile: (sourceKey, targetKey) => putFile(targetKey, getPath(sourceKey)),
    listKeys: (directoryPrefix) => glob(`${directoryPrefix}/**`, { cwd: rootDirectory }),
    deleteFiles: (keyPrefix) => rm(getPath(keyPrefix), { recursive: true, force: true }),
    sendFile: async (key, request, reply) => {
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
