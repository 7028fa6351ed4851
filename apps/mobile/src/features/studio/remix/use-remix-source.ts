import { ApiError } from '@short-video/contract/errors';
import type { Video } from '@short-video/contract/videos';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../../../dependencies/app-dependencies';

export interface DownloadedVideo {
  video: Video;
  uri: string;
}

/** Downloads the source once for each visit to the studio. A stream could stall, and fall behind a recording. */
export function useRemixSource(videoId: string | undefined): UseQueryResult<DownloadedVideo> {
  const { api, fileSystem } = useDependencies();

  async function downloadVideo(id: string): Promise<DownloadedVideo> {
    const video = await api.getVideo(id);
    if (!video.mediaUrl) throw new ApiError('not_found', `videoId=${id} has no mediaUrl`);
    return { video, uri: await fileSystem.downloadCacheFile(`remix-source-${video.id}.mp4`, video.mediaUrl) };
  }

  return useQuery({
    queryKey: ['remix-source', videoId],
    queryFn: videoId ? () => downloadVideo(videoId) : skipToken,
    staleTime: 'static',
    gcTime: 0,
  });
}
