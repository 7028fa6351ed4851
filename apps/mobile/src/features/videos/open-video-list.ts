import type { Video } from '@short-video/contract/videos';
import { router } from 'expo-router';
import type { PagedSource } from '../../queries/use-paged-query';

export interface VideoListRequest {
  source: PagedSource<Video>;
  initialIndex: number;
}

// Route parameters are strings, so the source reaches the screen through this variable.
let latestRequest: VideoListRequest | undefined;

/** Opens a swipeable feed that shares its pages with the grid of `source`. */
export function openVideoList(source: PagedSource<Video>, initialIndex: number): void {
  latestRequest = { source, initialIndex };
  router.push('/watch');
}

export function getVideoListRequest(): VideoListRequest | undefined {
  return latestRequest;
}
