/** Scores are base-2 logarithms: adding 1 doubles a video's weight, as does being one half-life newer. */
import { getHashtagTopic, getSoundTopic, GLOBAL_TOPIC } from './topics';

const HALF_LIFE_MS = 24 * 60 * 60 * 1000;
const MAX_UNDEREXPOSED_AGE_MS = 3 * HALF_LIFE_MS;
export const MAX_UNDEREXPOSED_IMPRESSION_COUNT = 100;

export const ENGAGEMENT_WEIGHTS = { completion: 3, like: 1, comment: 2, share: 3 } as const;

// docs/ranking.md gives the method by which these constants were fitted.
const HASHTAG_WEIGHT = 11;
const SOUND_WEIGHT = 2;
const DURATION_WEIGHT = 0.75;
const DURATION_SCALE_SEC = 5;
/** Keeps the first few interactions of a viewer from deciding the whole feed. */
const INTEREST_SMOOTHING = 10;
/** Watching this much of a long video shows as much interest as finishing a short one. */
const FULL_INTEREST_SEC = 15;

export interface Engagement {
  completionSum: number;
  likeCount: number;
  commenterCount: number;
  shareCount: number;
}

export interface ScoredVideo extends Engagement {
  publishedAt: Date;
  durationSec: number;
  hashtags: string[];
  soundId: string | null;
}

/** The viewer's weight for each topic. GLOBAL_TOPIC holds the total. */
export type Interests = ReadonlyMap<string, number>;

interface ViewerTerms {
  decisiveHashtag: string | null;
  hashtag: number;
  sound: number;
  duration: number;
}

export function getEngagementScore({ completionSum, likeCount, commenterCount, shareCount }: Engagement): number {
  const { completion, like, comment, share } = ENGAGEMENT_WEIGHTS;
  return completionSum * completion + likeCount * like + commenterCount * comment + shareCount * share;
}

/** Has the order of `(1 + score) * 2^(-age / halfLife)`, but does not change with time, so it can be indexed. */
export function getRankKey(video: Engagement & { publishedAt: Date }): number {
  return Math.log2(1 + getEngagementScore(video)) + video.publishedAt.getTime() / HALF_LIFE_MS;
}

export function getAgeFactor(publishedAt: Date, now: Date): number {
  return 2 ** ((publishedAt.getTime() - now.getTime()) / HALF_LIFE_MS);
}

/** Recent, with few impressions. */
export function isUnderexposed(video: { publishedAt: Date; impressionCount: number }, now: Date): boolean {
  const ageMs = now.getTime() - video.publishedAt.getTime();
  return video.impressionCount < MAX_UNDEREXPOSED_IMPRESSION_COUNT && ageMs < MAX_UNDEREXPOSED_AGE_MS;
}

/** From -1 to 1: the signed square root of the topic's share of the viewer's total weight. */
export function getAffinity(interests: Interests, topic: string): number {
  const share = (interests.get(topic) ?? 0) / ((interests.get(GLOBAL_TOPIC) ?? 0) + INTEREST_SMOOTHING);
  return Math.sign(share) * Math.sqrt(Math.abs(share));
}

/** The terms that the viewer's score adds to the rank key. The hashtag with the strongest affinity decides. */
export function getViewerTerms(video: ScoredVideo, interests: Interests): ViewerTerms {
  let decisiveHashtag: string | null = null;
  let hashtagAffinity = 0;
  for (const name of video.hashtags) {
    const affinity = getAffinity(interests, getHashtagTopic(name));
    if (Math.abs(affinity) > Math.abs(hashtagAffinity)) [decisiveHashtag, hashtagAffinity] = [name, affinity];
  }
  return {
    decisiveHashtag,
    hashtag: HASHTAG_WEIGHT * hashtagAffinity,
    sound: video.soundId ? SOUND_WEIGHT * getAffinity(interests, getSoundTopic(video.soundId)) : 0,
    duration: -DURATION_WEIGHT * Math.log2(1 + video.durationSec / DURATION_SCALE_SEC),
  };
}

export function getViewerScore(video: ScoredVideo, interests: Interests): number {
  const { hashtag, sound, duration } = getViewerTerms(video, interests);
  return getRankKey(video) + hashtag + sound + duration;
}

/** The weight that one counted view adds to the viewer's interests. */
export function getViewInterestWeight({
  watchedSec,
  durationSec,
}: {
  watchedSec: number;
  durationSec: number;
}): number {
  return ENGAGEMENT_WEIGHTS.completion * Math.min(1, watchedSec / Math.min(durationSec, FULL_INTEREST_SEC));
}
