import type { ApiClient } from '@short-video/client/api-client';
import { NetworkError } from '@short-video/client/http';
import type { EditSpec } from '@short-video/contract/edit-spec';
import { ApiError } from '@short-video/contract/errors';
import type { FileSystem } from '../../dependencies/file-system';
import type { Draft } from './draft';

const RENDER_POLL_INTERVAL_MS = 700;

export interface PublishOptions {
  api: ApiClient;
  fileSystem: FileSystem;
  signal: AbortSignal;
  /** From 0 to 1. At 1 the server is rendering. */
  onProgress: (progress: number) => void;
}

export function waitMs(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

async function uploadEdit(draft: Draft, { api, fileSystem, signal, onProgress }: PublishOptions): Promise<EditSpec> {
  const files = draft.segments.map(({ uploadId, path }) => ({
    id: uploadId,
    source: fileSystem.openUploadSource(fileSystem.getUri(path)),
  }));
  const totalByteCount = files.reduce((sum, { source }) => sum + source.byteCount, 0);
  let finishedByteCount = 0;
  for (const { id, source } of files) {
    await api.uploadFile({
      id,
      mediaType: 'video',
      source,
      signal,
      onProgress: (byteCount) => onProgress((finishedByteCount + byteCount) / totalByteCount),
    });
    finishedByteCount += source.byteCount;
  }
  return {
    ...draft.editState,
    segments: draft.segments.map(({ uploadId, speedFactor }) => ({ uploadId, speedFactor })),
  };
}

function assertNotAborted(signal: AbortSignal, draft: Draft): void {
  if (signal.aborted) throw new NetworkError(`posting of draftId=${draft.id} was aborted`);
}

/** One attempt to upload, post and await a draft. A later attempt continues where this one stopped. */
export async function publishDraft(draft: Draft, options: PublishOptions): Promise<void> {
  const { api, signal } = options;
  const { videoId, caption, audience, commentsOn, geo } = draft;
  const editSpec = await uploadEdit(draft, options);
  assertNotAborted(signal, draft);

  let video = await api.createVideo({ id: videoId, caption, audience, commentsOn, geo, editSpec });
  while (video.status === 'processing') {
    await waitMs(RENDER_POLL_INTERVAL_MS);
    assertNotAborted(signal, draft);
    video = await api.getVideo(videoId);
  }
  if (video.status === 'failed') throw new ApiError('render_failed', `videoId=${videoId} has status=failed`);
}
