import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { paginateListObjectsV2, S3, type S3ClientConfig, S3ServiceException } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import send from '@fastify/send';
import { ApiError } from '@short-video/contract/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import pMap from 'p-map';
import type { Config } from '../../config';
import { StartupError } from '../startup-error';
import { S3UploadStore } from './s3-upload-store';
import type { Storage } from './storage';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;
/** Each media response holds one connection until the phone has read it. */
const MAX_SOCKET_COUNT = 4096;
const DELETE_CONCURRENCY = 8;

export function createS3ClientConfig(config: Config): S3ClientConfig {
  const agentOptions = { maxSockets: MAX_SOCKET_COUNT };
  return {
    endpoint: config.S3_ENDPOINT,
    forcePathStyle: config.S3_ENDPOINT !== undefined,
    region: config.S3_REGION,
    credentials: { accessKeyId: config.S3_ACCESS_KEY_ID, secretAccessKey: config.S3_SECRET_ACCESS_KEY },
    // Many S3-compatible services refuse the trailing checksums that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_IDLE_TIMEOUT_MS,
      httpAgent: agentOptions,
      httpsAgent: agentOptions,
    },
  };
}

export async function createS3Storage(config: Config, Bucket: string): Promise<Storage> {
  const clientConfig = createS3ClientConfig(config);
  const client = new S3(clientConfig);
  await client.headBucket({ Bucket }).catch((cause: Error) => {
    throw new StartupError(`Cannot open S3_BUCKET=${Bucket} (${String(cause)}). Check the S3_* settings.`);
  });

  async function openReadStream(Key: string): Promise<Readable> {
    return (await client.getObject({ Bucket, Key })).Body as Readable;
  }

  async function listKeys(directoryPrefix: string): Promise<string[]> {
    const keys: string[] = [];
    for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix: `${directoryPrefix}/` })) {
      keys.push(...(page.Contents ?? []).flatMap(({ Key }) => Key ?? []));
    }
    return keys;
  }

  async function sendObject(Key: string, request: FastifyRequest, reply: FastifyReply): Promise<void> {
    // S3 serves one range. HTTP lets a server ignore any other Range header.
    const Range = request.headers.range?.match(/^bytes=(\d+-\d*|-\d+)$/)?.[0];
    const object =
      request.method === 'HEAD'
        ? await client.headObject({ Bucket, Key })
        : await client.getObject({ Bucket, Key, Range });
    if (object.ContentRange) reply.code(206).header('Content-Range', object.ContentRange);
    await reply
      .type(send.mime.getType(Key) ?? 'application/octet-stream')
      .headers({ 'Accept-Ranges': 'bytes', 'Content-Length': object.ContentLength, ETag: object.ETag })
      // Fastify keeps the Content-Length of a response to HEAD only when the payload is a stream.
      .send('Body' in object ? object.Body : Readable.from([]));
  }

  return {
    uploadStore: new S3UploadStore({ ...clientConfig, bucket: Bucket }),
    openReadStream,
    listKeys,
    putFile: async (Key, localPath) => {
      await new Upload({ client, params: { Bucket, Key, Body: createReadStream(localPath) } }).done();
    },
    getLocalPath: async (key, workDirectory) => {
      const localPath = path.join(workDirectory, randomUUID() + path.extname(key));
      await pipeline(await openReadStream(key), createWriteStream(localPath));
      return localPath;
    },
    copyFile: async (sourceKey, Key) => {
      await client.copyObject({ Bucket, Key, CopySource: `${Bucket}/${sourceKey}` });
    },
    deleteFiles: async (keyPrefix) => {
      const keys = [...(await listKeys(keyPrefix)), keyPrefix];
      await pMap(keys, (Key) => client.deleteObject({ Bucket, Key }), { concurrency: DELETE_CONCURRENCY });
    },
    sendFile: (key, request, reply) =>
      sendObject(key, request, reply).catch(async (error: unknown) => {
        const status = error instanceof S3ServiceException && error.$metadata.httpStatusCode;
        if (status === 404) throw new ApiError('not_found', `media key=${key} not found`);
        if (status !== 416) throw error;
        await reply.code(416).send();
      }),
  };
}
