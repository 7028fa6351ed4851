import { MIN_COUNTED_VIEW_MS } from '@short-video/contract/feed';
import type { Context } from '../../context';
import { requireVisibleVideo } from '../access/access.repository';
import { getViewInterestWeight } from '../ranking/scoring';
import { getVideoTopics } from '../ranking/topics';
import type { VideoParams } from '../videos/videos.repository';
import { upsertView } from './views.repository';

export async function recordView(
  context: Context,
  { viewerId, videoId, watchedMs }: VideoParams & { watchedMs: number },
): Promise<void> {
  const video = await requireVisibleVideo(context, { viewerId, videoId });
  const watchedSec = watchedMs / 1000;
  await upsertView(context, {
    userId: viewerId,
    videoId,
    isView: watchedMs >= MIN_COUNTED_VIEW_MS && video.authorId !== viewerId,
    completion: Math.min(1, watchedSec / video.durationSec),
    topics: getVideoTopics(video),
    weight: getViewInterestWeight({ watchedSec, durationSec: video.durationSec }),
  });
}
