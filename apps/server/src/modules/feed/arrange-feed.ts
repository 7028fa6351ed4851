import { getViewerScore, type Interests, isUnderexposed, type ScoredVideo } from '../ranking/scoring';

/** One position in this many goes to a recent video with few impressions. */
export const EXPLORATION_INTERVAL = 5;

export interface Candidate extends ScoredVideo {
  id: string;
  authorId: string;
  impressionCount: number;
}

interface ArrangeOptions {
  interests: Interests;
  limit: number;
  /** The number of videos on earlier pages. */
  startPosition: number;
  previousAuthorId: string | null;
  now: Date;
}

/** Chooses and orders at most `limit` candidates. */
export function arrangeFeed(
  candidates: Candidate[],
  { interests, limit, startPosition, previousAuthorId, now }: ArrangeOptions,
): Candidate[] {
  let remaining = candidates
    .map((candidate) => ({ candidate, score: getViewerScore(candidate, interests) }))
    .sort((first, second) => second.score - first.score)
    .map(({ candidate }) => candidate);

  const page: Candidate[] = [];
  while (page.length < limit) {
    const lastAuthorId = page.at(-1)?.authorId ?? previousAuthorId;
    const byOtherAuthors = remaining.filter((candidate) => candidate.authorId !== lastAuthorId);
    const eligible = byOtherAuthors.length > 0 ? byOtherAuthors : remaining;
    const isExplorationPosition = (startPosition + page.length + 1) % EXPLORATION_INTERVAL === 0;

    const chosen = (isExplorationPosition ? findLeastExposed(eligible, now) : undefined) ?? eligible[0];
    if (!chosen) break;
    page.push(chosen);
    remaining = remaining.filter((candidate) => candidate !== chosen);
  }
  return page;
}

function findLeastExposed(candidates: Candidate[], now: Date): Candidate | undefined {
  return candidates
    .filter((candidate) => isUnderexposed(candidate, now))
    .sort((first, second) => first.impressionCount - second.impressionCount)[0];
}
