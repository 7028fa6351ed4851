import type { Config } from '../../config';
import { createDiskStorage } from './disk-storage';
import type { Storage } from './storage';

export async function createStorage(config: Config): Promise<Storage> {
  if (!config.S3_BUCKET) return createDiskStorage(config);
  // Imported on demand, so that a server without S3 does not hold the SDK in memory.
  const { createS3Storage } = await import('./s3-storage');
  return createS3Storage(config, config.S3_BUCKET);
}
