import type { Message } from '@short-video/contract/messaging';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { Video } from '@short-video/contract/videos';
import type { Context } from '../../context';
import { mapPage } from '../../infra/database/pagination';
import { filterByIds, selectVisibleVideos } from '../access/access.selections';
import { toVideo } from '../videos/videos.mappers';
import {
  type ConversationParams,
  findMembership,
  type Membership,
  type PeerParams,
  requireMembership,
} from './conversations.repository';
import { fetchMessages, type MessageRow } from './messages.repository';
import { type MessageWithState, toMessage } from './messaging.mappers';

async function listSharedVideos(context: Context, viewerId: string, rows: MessageRow[]): Promise<Video[]> {
  const videoIds = rows.flatMap((row) => row.videoId ?? []);
  if (videoIds.length === 0) return [];
  const videoRows = await filterByIds(selectVisibleVideos(context, viewerId), videoIds).execute();
  return videoRows.map((row) => toVideo(context, viewerId, row));
}

/** Returns `row` as the viewer sees it. */
export async function loadMessage(context: Context, viewerId: string, row: MessageWithState): Promise<Message> {
  return toMessage(context, viewerId, row, await listSharedVideos(context, viewerId, [row]));
}

async function loadMessagePage(context: Context, membership: Membership, query: PageQuery): Promise<Page<Message>> {
  const { userId, state } = membership;
  const page = await fetchMessages(context, membership, query);
  const sharedVideos = await listSharedVideos(context, userId, page.items);
  return mapPage(page, (row) => toMessage(context, userId, { ...row, state }, sharedVideos));
}

export async function listMessages(
  context: Context,
  { query, ...params }: ConversationParams & { query: PageQuery },
): Promise<Page<Message>> {
  return loadMessagePage(context, await requireMembership(context, params), query);
}

/** The page is empty when the viewer has no conversation with `peerId`. */
export async function listChatMessages(
  context: Context,
  { query, ...params }: PeerParams & { query: PageQuery },
): Promise<Page<Message>> {
  const membership = await findMembership(context, params);
  return membership ? loadMessagePage(context, membership, query) : { items: [], nextCursor: null };
}
