import { type Fetch, fetchText, NetworkError } from './http';

const CHUNK_BYTE_COUNT = 2 * 1024 * 1024;
const CHUNK_TIMEOUT_MS = 120_000;

export interface UploadSource {
  byteCount: number;
  readChunk: (offset: number, byteCount: number) => Promise<Uint8Array<ArrayBuffer>>;
}

export interface TransferOptions {
  onProgress?: (uploadedByteCount: number) => void;
  /** Checked before each chunk. */
  signal?: AbortSignal;
}

interface TusRequest {
  method: 'HEAD' | 'PATCH';
  headers?: Record<string, string>;
  body?: Uint8Array<ArrayBuffer>;
}

/** Returns the offset that the server has stored. */
async function sendTusRequest(fetch: Fetch, uploadUrl: string, request: TusRequest): Promise<number> {
  const headers = { 'Tus-Resumable': '1.0.0', ...request.headers };
  const { response } = await fetchText(fetch, uploadUrl, { ...request, headers, timeoutMs: CHUNK_TIMEOUT_MS });
  // Every tus failure is transient: the next attempt renews uploadUrl and reads the offset again.
  if (!response.ok) throw new NetworkError(`tus method=${request.method} failed with status=${response.status}`);
  return Number(response.headers.get('Upload-Offset'));
}

/** Sends `source` to a tus 1.0 URL, from the offset that the server has stored. */
export async function transferBytes(
  fetch: Fetch,
  uploadUrl: string,
  source: UploadSource,
  { onProgress, signal }: TransferOptions,
): Promise<void> {
  let offset = await sendTusRequest(fetch, uploadUrl, { method: 'HEAD' });
  onProgress?.(offset);
  while (offset < source.byteCount) {
    if (signal?.aborted) throw new NetworkError(`upload aborted at offset=${offset}`);
    offset = await sendTusRequest(fetch, uploadUrl, {
      method: 'PATCH',
      headers: { 'Content-Type': 'application/offset+octet-stream', 'Upload-Offset': String(offset) },
      body: await source.readChunk(offset, Math.min(CHUNK_BYTE_COUNT, source.byteCount - offset)),
    });
    onProgress?.(offset);
  }
}
