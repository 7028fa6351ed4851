import type { Page } from '@short-video/contract/pagination';
import type { Video } from '@short-video/contract/videos';
import type { Context } from '../../context';
import { mapPage } from '../../infra/database/pagination';
import type { ViewerId } from '../access/access.predicates';
import type { VideoRow } from '../access/access.selections';
import { getMediaUrl } from '../media/media-urls';
import { toUserSummary } from '../users/users.mappers';

export function toVideo(context: Context, viewerId: ViewerId, row: VideoRow): Video {
  const { author, latitude, longitude } = row;
  const isPublic = row.audience === 'everyone' && row.hiddenAt === null;
  const remix = row.remixType && { type: row.remixType, source: row.remixSource };
  const isPlayable = row.removedAt === null && (remix === null || remix.source !== null);
  const toUrl = (key: string | null): string | null =>
    key && isPlayable ? getMediaUrl(context, key, isPublic ? null : viewerId) : null;
  return {
    id: row.id,
    authorId: author.id,
    author: toUserSummary(context, author),
    status: row.removedAt ? 'removed' : row.status,
    mediaUrl: toUrl(row.mediaKey),
    coverUrl: toUrl(row.coverKey),
    durationSec: row.durationSec,
    width: row.width,
    height: row.height,
    caption: row.caption,
    hashtags: row.hashtags,
    soundId: row.sound?.id ?? null,
    sound: row.sound,
    audience: row.audience,
    commentsOn: row.commentsOn,
    duetOn: row.duetOn,
    stitchOn: row.stitchOn,
    remix,
    geo: author.id === viewerId && latitude !== null && longitude !== null ? { lat: latitude, lng: longitude } : null,
    counts: {
      views: row.viewCount,
      likes: row.likeCount,
      comments: row.commentCount,
      saves: row.saveCount,
      shares: row.shareCount,
    },
    isLiked: row.isLiked,
    isSaved: row.isSaved,
    createdAt: row.createdAt.toISOString(),
  };
}

export function toVideoPage(context: Context, viewerId: ViewerId, page: Page<VideoRow>): Page<Video> {
  return mapPage(page, (row) => toVideo(context, viewerId, row));
}
