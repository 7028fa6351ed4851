import type { Context } from '../../context';
import { runTransaction } from '../../infra/database/database';
import {
  addInterestWeight,
  claimStaleVideoIds,
  listScoredVideos,
  replaceVideoTopics,
  updateRankKeys,
} from './ranking.repository';
import { getRankKey, type ScoredVideo } from './scoring';
import { getVideoTopics } from './topics';

const RANK_BATCH_SIZE = 500;

/** Call it in the transaction that publishes a video or changes its hashtags, Sound or audience. */
export async function syncVideoTopics(transaction: Context, videoId: string): Promise<void> {
  const [video] = await listScoredVideos(transaction, [videoId]);
  if (!video) return;
  const columns = {
    videoId,
    rankKey: getRankKey(video),
    isPublic: video.audience === 'everyone' && video.removedAt === null,
  };
  await replaceVideoTopics(
    transaction,
    videoId,
    getVideoTopics(video).map((topic) => ({ ...columns, topic })),
  );
}

/** Adds `weight`, usually one of ENGAGEMENT_WEIGHTS, to the viewer's interest in the video's hashtags and Sound. */
export async function recordInterest(
  context: Context,
  { viewerId, video, weight }: { viewerId: string; video: Pick<ScoredVideo, 'hashtags' | 'soundId'>; weight: number },
): Promise<void> {
  await addInterestWeight(context, { userId: viewerId, topics: getVideoTopics(video), weight });
}

/** Recomputes the indexed rank key of every video whose counters have changed. */
export async function refreshRankKeys(context: Context): Promise<void> {
  let videoCount = RANK_BATCH_SIZE;
  while (videoCount === RANK_BATCH_SIZE) {
    videoCount = await runTransaction(context, async (transaction) => {
      const videoIds = await claimStaleVideoIds(transaction, RANK_BATCH_SIZE);
      const videos = await listScoredVideos(transaction, videoIds);
      await updateRankKeys(
        transaction,
        videos.map((video) => ({ videoId: video.id, rankKey: getRankKey(video) })),
      );
      return videoIds.length;
    });
  }
}
