import type { LiveStream } from '@short-video/contract/live';
import type { LiveComment } from '@short-video/contract/live-activity';
import type { LiveViewer } from '@short-video/contract/live-viewers';
import type { Context } from '../../context';
import { toUserSummary } from '../users/users.mappers';
import type { AuthorRow } from './live-comments.repository';
import type { StreamRow } from './live-streams.repository';
import type { ViewerRow } from './live-viewers.repository';

export function toLiveStream(context: Context, viewerId: string, row: StreamRow): LiveStream {
  return {
    id: row.id,
    hostId: row.hostId,
    host: toUserSummary(context, row.host),
    title: row.title,
    audience: row.audience,
    status: row.endedAt ? 'ended' : 'live',
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
    guestIds: row.guestIds,
    viewerCount: row.viewerCount,
    peakViewers: row.peakViewerCount,
    totalViewers: row.totalViewerCount,
    likes: row.likeCount,
    comments: row.commentCount,
    coinsEarned: row.hostId === viewerId ? row.coinsEarned : null,
  };
}

export function toLiveViewer(context: Context, { user, guestState, isMuted }: ViewerRow): LiveViewer {
  return { user: toUserSummary(context, user), guestState, isMuted };
}

export function toLiveComment(
  context: Context,
  type: LiveComment['type'],
  { id, text, author, isSubscriber }: AuthorRow & { id: string; text: string },
): LiveComment {
  return { id, type, text, isSubscriber, author: toUserSummary(context, author) };
}
