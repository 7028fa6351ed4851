import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { Upload } from '@tus/server';
import { beforeAll, expect, it, vi } from 'vitest';
import { createStorage } from '../../src/infra/storage/create-storage';
import { server, startCurrentServer } from '../current-server';
import { defineStorageTests } from '../operations/storage-suite';
import { startS3Server } from './s3-server';
import { addCleanup, startPostgres } from './services';

beforeAll(async () => {
  const [environment] = await Promise.all([startS3Server(), startPostgres()]);
  await startCurrentServer({ environment });
  addCleanup(server.stopServer);
});

defineStorageTests();

it('completes an upload whose server stopped after the last part', async () => {
  const { uploadStore, openReadStream } = server.context.storage;
  const [key, bytes] = [randomUUID(), randomBytes(1000)];
  await uploadStore.create(new Upload({ id: key, size: bytes.length, offset: 0 }));
  vi.spyOn(uploadStore, 'finishMultipartUpload').mockRejectedValueOnce(new Error('stopped'));
  await expect(uploadStore.write(Readable.from([bytes]), key, 0)).rejects.toThrow('stopped');

  await uploadStore.getUpload(key);

  expect(await buffer(await openReadStream(key))).toEqual(bytes);
});

it('names the S3 settings when the secret key is wrong', async () => {
  const config = { ...server.context.config, S3_SECRET_ACCESS_KEY: 'wrong' };

  await expect(createStorage(config)).rejects.toThrow('Check the S3_* settings');
});
