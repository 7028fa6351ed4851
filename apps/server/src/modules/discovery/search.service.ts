import type { Creator, HashtagDetails, SearchQuery } from '@short-video/contract/discovery';
import { normalizeHashtag } from '@short-video/contract/hashtags';
import type { Page } from '@short-video/contract/pagination';
import type { Sound } from '@short-video/contract/sounds';
import type { Video } from '@short-video/contract/videos';
import type { Context } from '../../context';
import { VIDEO_SOUND_TITLE } from '../sounds/sounds.selections';
import { toVideoPage } from '../videos/videos.mappers';
import type { ListParams } from './ranked-lists.repository';
import { listRankedHashtags, listRankedSounds, listRankedUsers } from './ranked-lists.service';
import { fetchCaptionMatches, selectHashtagMatches, selectSoundMatches, selectUserMatches } from './search.repository';

type SearchParams = ListParams<SearchQuery>;

const VIDEO_SOUND_TITLE_PATTERN = new RegExp(`^${VIDEO_SOUND_TITLE}[\\s-]*`, 'i');

export function searchUsers(context: Context, params: SearchParams): Promise<Page<Creator>> {
  return listRankedUsers(context, params, selectUserMatches(params.query.q));
}

export function searchHashtags(context: Context, params: SearchParams): Promise<Page<HashtagDetails>> {
  // "golden hour" finds #goldenhour.
  const hashtag = normalizeHashtag(params.query.q).replace(/\s/g, '');
  return listRankedHashtags(context, params, selectHashtagMatches(hashtag));
}

export function searchSounds(context: Context, params: SearchParams): Promise<Page<Sound>> {
  const titleText = params.query.q;
  const ownerText = titleText.replace(VIDEO_SOUND_TITLE_PATTERN, '');
  return listRankedSounds(context, params, selectSoundMatches({ titleText, ownerText }));
}

export async function searchVideos(context: Context, params: SearchParams): Promise<Page<Video>> {
  return toVideoPage(context, params.viewerId, await fetchCaptionMatches(context, params));
}
