import { type MediaType, type NewUpload, uploadRoutes } from '@short-video/contract/uploads';
import type { Fetch } from '../http';
import type { SendRequest } from '../send-request';
import { transferBytes, type TransferOptions, type UploadSource } from '../tus';

interface UploadFileParams extends TransferOptions {
  id: string;
  mediaType: MediaType;
  source: UploadSource;
}

export function createUploadsApi(sendRequest: SendRequest, fetch: Fetch) {
  const createUpload = (body: NewUpload) => sendRequest(uploadRoutes.createUpload, { body });
  return {
    createUpload,
    /** A repeated call with the same id renews the upload URL and continues from the stored offset. */
    uploadFile: async ({ id, mediaType, source, ...options }: UploadFileParams) => {
      const { uploadUrl } = await createUpload({ id, mediaType, byteCount: source.byteCount });
      await transferBytes(fetch, uploadUrl, source, options);
    },
  };
}
