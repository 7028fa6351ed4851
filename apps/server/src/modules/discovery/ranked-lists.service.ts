import type { Creator, HashtagDetails } from '@short-video/contract/discovery';
import type { Page } from '@short-video/contract/pagination';
import type { Sound } from '@short-video/contract/sounds';
import type { Context } from '../../context';
import { mapPage } from '../../infra/database/pagination';
import { getMediaUrl } from '../media/media-urls';
import { toSoundPage } from '../sounds/sounds.mappers';
import { toUserSummary } from '../users/users.mappers';
import {
  type Candidates,
  fetchRankedHashtags,
  fetchRankedSounds,
  fetchRankedUsers,
  type ListParams,
  selectOneCandidate,
} from './ranked-lists.repository';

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
  const { items } = await listRankedHashtags(context, { viewerId, query: { limit: 1 } }, selectOneCandidate(name));
  return items[0] ?? { name, videoCount: 0, coverUrl: null };
}
