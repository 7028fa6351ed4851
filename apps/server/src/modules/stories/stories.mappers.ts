import type { Story } from '@short-video/contract/stories';
import type { Context } from '../../context';
import { getMediaUrl } from '../media/media-urls';
import { toUserSummary } from '../users/users.mappers';
import type { StoryRow } from './stories.repository';

function getStoryStatus({ clock }: Context, row: StoryRow): Story['status'] {
  if (row.removedAt) return 'removed';
  return row.status === 'published' && row.expiresAt <= clock.now() ? 'expired' : row.status;
}

export function toStory(context: Context, viewerId: string, row: StoryRow): Story {
  const toUrl = (key: string | null): string | null =>
    key && !row.removedAt ? getMediaUrl(context, key, viewerId) : null;
  return {
    id: row.id,
    authorId: row.author.id,
    author: toUserSummary(context, row.author),
    status: getStoryStatus(context, row),
    audience: row.audience,
    mediaUrl: toUrl(row.mediaKey),
    coverUrl: toUrl(row.coverKey),
    durationSec: row.durationSec,
    width: row.width,
    height: row.height,
    isSeen: row.isSeen,
    viewCount: row.author.id === viewerId ? row.viewCount : null,
    viewerIds: row.viewerIds,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  };
}
