import { NotFound, type S3ClientConfig } from '@aws-sdk/client-s3';
import { S3Store } from '@tus/s3-store';
import { ERRORS, type Upload } from '@tus/server';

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

  /** Also joins the parts of an upload whose server stopped after it had stored the last one. */
  override async getUpload(key: string): Promise<Upload> {
    const upload = await super.getUpload(key);
    if (upload.offset !== upload.size) return upload;
    try {
      await this.client.headObject({ Bucket: this.bucket, Key: key });
    } catch (error) {
      if (!(error instanceof NotFound)) throw error;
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
}
