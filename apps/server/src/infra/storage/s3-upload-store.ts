import { NotFound, type S3ClientConfig } from '@aws-sdk/client-s3';
import { S3Store } from '@tus/s3-store';
import { ERRORS, Upload } from '@tus/server';

/** The default cache never drops the entry of an upload that another server removes. */
const disabledCache = {
  get: () => Promise.resolve(undefined),
  set: () => Promise.resolve(),
  delete: () => Promise.resolve(),
};

export class S3UploadStore extends S3Store {
  constructor(s3ClientConfig: S3ClientConfig & { bucket: string }) {
    super({ s3ClientConfig, cache: disabledCache });
  }

  override async getUpload(key: string): Promise<Upload> {
    // S3Store infers completion from an error of ListParts, which some services do not return.
    const completedByteCount = await this.findObjectByteCount(key);
    if (completedByteCount) return new Upload({ id: key, size: completedByteCount, offset: completedByteCount });

    const upload = await super.getUpload(key);
    // The server that stored the last part stopped before it had joined the parts.
    if (upload.offset === upload.size) {
      await this.finishMultipartUpload(await this.getMetadata(key), await this.retrieveParts(key));
    }
    return upload;
  }

  /** S3Store deletes nothing when the service refuses to abort an upload that is already complete. */
  override async remove(key: string): Promise<void> {
    try {
      await super.remove(key);
    } catch (error) {
      if (error !== ERRORS.FILE_NOT_FOUND) throw error;
      for (const Key of [key, this.partKey(key, true), this.infoKey(key)]) {
        await this.client.deleteObject({ Bucket: this.bucket, Key });
      }
    }
  }

  private async findObjectByteCount(key: string): Promise<number | undefined> {
    try {
      return (await this.client.headObject({ Bucket: this.bucket, Key: key })).ContentLength;
    } catch (error) {
      if (error instanceof NotFound) return undefined;
      throw error;
    }
  }
}
