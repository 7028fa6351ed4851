import type { Page } from '@short-video/contract/pagination';
import type { Hashtag, Video } from '@short-video/contract/videos';
import type { Context } from '../../context';
import { requireVisibleUser } from '../access/access.repository';
import { getHashtagTopic } from '../ranking/topics';
import {
  fetchAuthorVideos,
  fetchReactedVideos,
  fetchTopicVideos,
  listHashtagsByPrefix,
  type VideoListParams,
} from './video-lists.repository';
import { toVideoPage } from './videos.mappers';

const HASHTAG_SUGGESTION_COUNT = 16;

export async function listUserVideos(
  context: Context,
  params: VideoListParams & { userId: string },
): Promise<Page<Video>> {
  await requireVisibleUser(context, params);
  return toVideoPage(context, params.viewerId, await fetchAuthorVideos(context, params));
}

export async function listReactedVideos(
  context: Context,
  params: VideoListParams & { table: 'likes' | 'saves' },
): Promise<Page<Video>> {
  return toVideoPage(context, params.viewerId, await fetchReactedVideos(context, params));
}

export async function listHashtagVideos(
  context: Context,
  { viewerId, hashtag, query }: VideoListParams & { hashtag: string },
): Promise<Page<Video>> {
  const page = await fetchTopicVideos(context, { viewerId, topic: getHashtagTopic(hashtag), query });
  return toVideoPage(context, viewerId, page);
}

export async function suggestHashtags(context: Context, prefix: string): Promise<{ items: Hashtag[] }> {
  return { items: await listHashtagsByPrefix(context, prefix, HASHTAG_SUGGESTION_COUNT) };
}
