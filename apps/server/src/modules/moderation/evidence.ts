import path from 'node:path';
import type { Evidence } from '@short-video/contract/staff';
import type { Context } from '../../context';
import { getMediaKeyPrefix } from '../media/media-keys';
import { getMediaUrl } from '../media/media-urls';

/** The text and the media files of a report's target. */
export interface StoredEvidence {
  text: string;
  imageKey?: string | null;
  videoKey?: string | null;
  audioKey?: string | null;
  /** Absent when there are none. */
  liveComments?: string[];
}

interface CopyParams {
  caseId: string;
  authorId: string;
  original: StoredEvidence;
  /** The files of this earlier copy are not copied again. */
  existingCopy: StoredEvidence | undefined;
}

/** Copies the files under the author's id, so that deleting the target keeps them and the author's purge does not. */
export async function copyEvidence(
  { storage }: Context,
  { caseId, authorId, original, existingCopy }: CopyParams,
): Promise<StoredEvidence> {
  const keyPrefix = getMediaKeyPrefix({ collection: 'reports', ownerId: authorId, resourceId: caseId });
  const copy: StoredEvidence = { text: original.text };
  if (original.liveComments?.length) copy.liveComments = original.liveComments;
  for (const field of ['imageKey', 'videoKey', 'audioKey'] as const) {
    const sourceKey = original[field];
    if (!sourceKey) continue;
    const targetKey = `${keyPrefix}/${path.posix.basename(sourceKey)}`;
    if (targetKey !== existingCopy?.[field]) await storage.copyFile(sourceKey, targetKey);
    copy[field] = targetKey;
  }
  return copy;
}

export function toEvidence(
  context: Context,
  viewerId: string,
  { text, imageKey, videoKey, audioKey, liveComments = [] }: StoredEvidence,
): Evidence {
  const toUrl = (key: string | null | undefined): string | null => (key ? getMediaUrl(context, key, viewerId) : null);
  return { text, imageUrl: toUrl(imageKey), videoUrl: toUrl(videoKey), audioUrl: toUrl(audioKey), liveComments };
}
