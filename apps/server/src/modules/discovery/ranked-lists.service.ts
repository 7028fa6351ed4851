import type { Creator, HashtagDetails } from '@short-video/contract/discovery';
import type { Page } from '@short-video/contract/pagination';
import type { Sound } from '@short-video/contract/sounds';
import type { Context } from '../../context';
import { mapPage } from '../../infra/database/pagination';
import { getMediaUrl } from '../media/media-urls';
import { getHashtagTopic } from '../ranking/topics';
import { toSoundPage } from '../sounds/sounds.mappers';
import { toUserSummary } from '../users/users.mappers';
import { countTopicVideos } from '../videos/video-lists.repository';
import {
  type Candidates,
  fetchRankedHashtags,
  fetchRankedSounds,
  fetchRankedUsers,
  type ListParams,
  selectOneCandidate,
} from './ranked-lists.repository';

/** Bounds the cost of a hashtag's page. From this many videos, it shows the stored count. */
const MAX_COUNTED_VIDEO_COUNT = 100;

export async function listRankedUsers(
  context: Context,
  params: ListParams,
  candidates: Candidates,
): Promise<Page<Creator>> {
  const page = await fetchRankedUsers(context, params, candidates);
  return mapPage(page, ({ user, followerCount }) => ({ ...toUserSummary(context, user), followerCount }));
}

export async function listRankedSounds(
  context: Context,
  params: ListParams,
  candidates: Candidates,
): Promise<Page<Sound>> {
  return toSoundPage(context, await fetchRankedSounds(context, params, candidates));
}

export async function listRankedHashtags(
  context: Context,
  params: ListParams,
  candidates: Candidates,
): Promise<Page<HashtagDetails>> {
  return mapPage(await fetchRankedHashtags(context, params, candidates), ({ name, videoCount, coverKey }) => ({
    name,
    videoCount,
    coverUrl: coverKey && getMediaUrl(context, coverKey, null),
  }));
}

/** Every hashtag exists, so that a concept can link to one that nobody has used yet. */
export async function getHashtag(
  context: Context,
  { viewerId, name }: { viewerId: string; name: string },
): Promise<HashtagDetails> {
  const [{ items }, visibleCount] = await Promise.all([
    listRankedHashtags(context, { viewerId, query: { limit: 1 } }, selectOneCandidate(name)),
    countTopicVideos(context, { viewerId, topic: getHashtagTopic(name), maxCount: MAX_COUNTED_VIDEO_COUNT }),
  ]);
  const storedCount = items[0]?.videoCount ?? 0;
  const videoCount = visibleCount < MAX_COUNTED_VIDEO_COUNT ? visibleCount : Math.max(visibleCount, storedCount);
  return { name, videoCount, coverUrl: items[0]?.coverUrl ?? null };
}
