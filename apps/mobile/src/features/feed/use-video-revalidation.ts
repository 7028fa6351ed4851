import { hasErrorCode } from '@short-video/contract/errors';
import type { Video } from '@short-video/contract/videos';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import { removeCachedItems } from '../../queries/cache-updates';

const REVALIDATION_INTERVAL_MS = 60 * 60_000;

/**
 * Removes from every cache each of `videos` that the viewer may no longer see. A phone that is offline gets no
 * event for a block, so this runs at launch, after a reconnection, and at most hourly on a return to the foreground.
 */
export function useVideoRevalidation(videos: Video[] | undefined): void {
  const { api } = useDependencies();
  const queryClient = useQueryClient();

  async function removeUnavailableVideos(videoIds: string[]): Promise<null> {
    // One request at a time leaves the connection to the video that is loading.
    for (const videoId of videoIds) {
      await api.getVideo(videoId).catch((error: unknown) => {
        if (!hasErrorCode(error, 'not_found')) throw error;
        removeCachedItems(queryClient, (item) => item.id === videoId);
      });
    }
    return null;
  }

  useQuery({
    queryKey: ['video-revalidation'],
    queryFn: videos ? () => removeUnavailableVideos(videos.map(({ id }) => id)) : skipToken,
    staleTime: REVALIDATION_INTERVAL_MS,
    refetchOnReconnect: 'always',
    notifyOnChangeProps: [],
  });
}
