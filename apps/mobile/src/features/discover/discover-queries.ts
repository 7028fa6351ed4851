import type { Creator, HashtagDetails } from '@short-video/contract/discovery';
import type { Sound } from '@short-video/contract/sounds';
import type { Video } from '@short-video/contract/videos';
import { keepPreviousData } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import type { PagedSource } from '../../queries/use-paged-query';

/** The first element of every query key that Discover refreshes on a pull. */
export const DISCOVER_QUERY_KEY = 'discover';

export interface SearchSources {
  users: PagedSource<Creator>;
  hashtags: PagedSource<HashtagDetails>;
  sounds: PagedSource<Sound>;
  videos: PagedSource<Video>;
}

/** For an empty `text`, the sources list popular creators, trending hashtags, trending Sounds and no videos. */
export function useSearchSources(text: string): SearchSources {
  const { api } = useDependencies();

  function createSource<Item>(name: string, fetchPage: PagedSource<Item>['fetchPage']): PagedSource<Item> {
    // The previous results stay on screen while the user types.
    return { queryKey: [DISCOVER_QUERY_KEY, name, text], fetchPage, placeholderData: keepPreviousData };
  }

  return {
    users: createSource('users', (page) => (text ? api.searchUsers(text, page) : api.listPopularCreators(page))),
    hashtags: createSource('hashtags', (page) =>
      text ? api.searchHashtags(text, page) : api.listTrendingHashtags(page),
    ),
    sounds: createSource('sounds', (page) => (text ? api.searchSounds(text, page) : api.listTrendingSounds(page))),
    videos: createSource('videos', (page) => api.searchVideos(text, page)),
  };
}
