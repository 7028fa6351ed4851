import type { ApiClient } from '@short-video/client/api-client';
import { NetworkError } from '@short-video/client/http';
import { ApiError } from '@short-video/contract/errors';
import type { FileSystem } from '../../dependencies/file-system';
import type { Draft } from './draft';
import { toEditSpec } from './to-edit-spec';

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

async function uploadFiles(
  { segments, overlayFile }: Draft,
  { api, fileSystem, signal, onProgress }: PublishOptions,
): Promise<void> {
  const files = (overlayFile ? [...segments, overlayFile] : segments).map(({ type, uploadId, path }) => ({
    id: uploadId,
    mediaType: type,
    source: fileSystem.openUploadSource(fileSystem.getUri(path)),
  }));
  const totalByteCount = files.reduce((sum, { source }) => sum + source.byteCount, 0);
  let finishedByteCount = 0;
  for (const { id, mediaType, source } of files) {
    await api.uploadFile({
      id,
      mediaType,
      source,
      signal,
      onProgress: (byteCount) => onProgress((finishedByteCount + byteCount) / totalByteCount),
    });
    finishedByteCount += source.byteCount;
  }
}

function assertNotAborted(signal: AbortSignal, draft: Draft): void {
  if (signal.aborted) throw new NetworkError(`posting of draftId=${draft.id} was aborted`);
}

/** The requests for the video or the story that `draft` becomes. */
export function getPostRequests(api: ApiClient, draft: Draft) {
  const { postId: id, caption, audience, commentsOn, duetOn, stitchOn, geo } = draft;
  const editSpec = toEditSpec(draft);
  if (draft.mode === 'story') {
    return {
      createPost: () => api.createStory({ id, editSpec }),
      getPost: () => api.getStory(id),
      deletePost: () => api.deleteStory(id),
    };
  }
  return {
    createPost: () => api.createVideo({ id, caption, audience, commentsOn, duetOn, stitchOn, geo, editSpec }),
    getPost: () => api.getVideo(id),
    deletePost: () => api.deleteVideo(id),
  };
}

/** One attempt to upload, post and await a draft. A later attempt continues where this one stopped. */
export async function publishDraft(draft: Draft, options: PublishOptions): Promise<void> {
  const { api, signal } = options;
  await uploadFiles(draft, options);
  assertNotAborted(signal, draft);

  const { createPost, getPost } = getPostRequests(api, draft);
  let post = await createPost();
  while (post.status === 'processing') {
    await waitMs(RENDER_POLL_INTERVAL_MS);
    assertNotAborted(signal, draft);
    post = await getPost();
  }
  if (post.status === 'failed') throw new ApiError('render_failed', `postId=${draft.postId} has status=failed`);
}
