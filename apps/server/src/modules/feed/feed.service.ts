import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { Video } from '@short-video/contract/videos';
import { z } from 'zod';
import type { Context } from '../../context';
import { decodeCursor, encodeCursor } from '../../infra/database/cursor';
import type { VideoRow } from '../access/access.selections';
import { toVideoPage } from '../videos/videos.mappers';
import { arrangeFeed } from './arrange-feed';
import { getCandidatePool, listLeastRecentlySeenIds } from './candidates.repository';
import { getServedVideoIds, listFeedVideos, serveVideos } from './feed.repository';
import { fetchFollowedVideoIds } from './following.repository';

/** A longer list starts again. By then its earlier videos are recorded as seen. */
const MAX_SERVED_VIDEO_COUNT = 2000;

const feedPositionSchema = z.object({ servedCount: z.int().min(0), previousAuthorId: z.string().nullable() });

interface PageParams {
  viewerId: string;
  servedVideoIds: string[];
  previousAuthorId: string | null;
  limit: number;
}

/** Unseen videos by score, then the least recently seen. The viewer may watch each. */
async function chooseVideoIds(
  context: Context,
  { limit, previousAuthorId, ...eligibility }: PageParams,
): Promise<string[]> {
  const { interests, candidates } = await getCandidatePool(context, eligibility, limit);
  const options = {
    interests,
    limit,
    previousAuthorId,
    startPosition: eligibility.servedVideoIds.length,
    now: context.clock.now(),
  };
  const unseenIds = arrangeFeed(candidates, options).map(({ id }) => id);
  if (unseenIds.length === limit) return unseenIds;

  return [
    ...unseenIds,
    ...(await listLeastRecentlySeenIds(context, { ...eligibility, limit: limit - unseenIds.length })),
  ];
}

/** Scores change between pages, so the cursor refers to the videos already served and not to a score. */
export async function getForYouFeed(
  context: Context,
  { viewerId, sessionId, query }: { viewerId: string; sessionId: string; query: PageQuery },
): Promise<Page<Video>> {
  const position = query.cursor ? decodeCursor(query.cursor, feedPositionSchema) : null;
  const pageParams = { viewerId, limit: query.limit, previousAuthorId: position?.previousAuthorId ?? null };
  const isContinued = position !== null && position.servedCount < MAX_SERVED_VIDEO_COUNT;

  // Cutting at servedCount makes a repeated request, after a lost response, skip no video.
  let servedVideoIds = isContinued ? (await getServedVideoIds(context, sessionId)).slice(0, position.servedCount) : [];
  let videoIds = await chooseVideoIds(context, { ...pageParams, servedVideoIds });
  if (videoIds.length === 0 && servedVideoIds.length > 0) {
    // Every video has been served. The list starts again, so that the feed of a small community never ends.
    servedVideoIds = [];
    videoIds = await chooseVideoIds(context, { ...pageParams, servedVideoIds });
  }

  servedVideoIds = [...servedVideoIds, ...videoIds];
  const items = await serveVideos(context, { viewerId, sessionId, videoIds, servedVideoIds });
  const lastItem = items.at(-1);
  const servedCount = servedVideoIds.length;
  const nextCursor = lastItem ? encodeCursor({ servedCount, previousAuthorId: lastItem.author.id }) : null;
  return toVideoPage(context, viewerId, { items, nextCursor });
}

export async function getFollowingFeed(
  context: Context,
  { viewerId, query }: { viewerId: string; query: PageQuery },
): Promise<Page<Video>> {
  const items: VideoRow[] = [];
  let { cursor } = query;
  // Some ids can be hidden from the viewer, so reading continues until the page is full.
  do {
    const idPage = await fetchFollowedVideoIds(context, viewerId, { cursor, limit: query.limit - items.length });
    items.push(...(await listFeedVideos(context, { viewerId, videoIds: idPage.items })));
    cursor = idPage.nextCursor ?? undefined;
  } while (cursor && items.length < query.limit);
  return toVideoPage(context, viewerId, { items, nextCursor: cursor ?? null });
}
