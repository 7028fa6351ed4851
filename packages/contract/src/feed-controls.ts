import { z } from 'zod';
import { hashtagNameSchema } from './hashtags';
import { pageQuerySchema } from './pagination';
import { defineRoute, idParamsSchema } from './route';
import { createRequiredTextSchema } from './text';
import { videoPageSchema } from './videos';

export const MAX_MUTED_TERM_LENGTH = 50;
export const MAX_MUTED_TERM_COUNT = 200;
export const SCREEN_TIME_OPTIONS_MINUTES = [0, 30, 60, 90, 120] as const;
const MAX_CHOSEN_INTEREST_COUNT = 30;
const MAX_TOPIC_LENGTH = 200;

export const feedControlErrorStatuses = { too_many_muted_terms: 422 } as const;

export const mutedTermSchema = createRequiredTextSchema(MAX_MUTED_TERM_LENGTH)
  .overwrite((term) => term.normalize('NFKC').toLowerCase())
  .regex(/[\p{L}\p{N}\p{Extended_Pictographic}]/u, 'Enter a word or a hashtag');

const interestSchema = z.object({
  topic: z.string(),
  /** A hashtag with its number sign, or the title of a Sound. */
  label: z.string(),
  /** From -1 to 1. It is negative after "Not interested". */
  affinity: z.number(),
});
export type Interest = z.infer<typeof interestSchema>;

/** The terms of a video's score for the caller. Each `factor` multiplies the video's weight. */
const rankingExplanationSchema = z.object({
  engagementFactor: z.number(),
  ageFactor: z.number(),
  durationFactor: z.number(),
  soundFactor: z.number(),
  hashtagFactor: z.number(),
  /** The hashtag behind `hashtagFactor`. */
  hashtag: z.string().nullable(),
  isUnderexposed: z.boolean(),
});
export type RankingExplanation = z.infer<typeof rankingExplanationSchema>;

/** 0 turns the reminder off. */
const screenTimeSchema = z.object({ reminderMinutes: z.literal(SCREEN_TIME_OPTIONS_MINUTES) });
export type ScreenTime = z.infer<typeof screenTimeSchema>;

const mutedTermParamsSchema = z.object({ term: mutedTermSchema });

export const feedControlRoutes = {
  dismissVideo: defineRoute({ method: 'PUT', path: '/v1/videos/:id/not-interested', params: idParamsSchema }),
  explainRanking: defineRoute({
    method: 'GET',
    path: '/v1/videos/:id/ranking',
    params: idParamsSchema,
    response: rankingExplanationSchema,
  }),
  listInterests: defineRoute({
    method: 'GET',
    path: '/v1/me/interests',
    response: z.object({ items: z.array(interestSchema) }),
  }),
  addInterests: defineRoute({
    method: 'POST',
    path: '/v1/me/interests',
    body: z.object({ hashtags: z.array(hashtagNameSchema).max(MAX_CHOSEN_INTEREST_COUNT) }),
  }),
  removeInterest: defineRoute({
    method: 'DELETE',
    path: '/v1/me/interests/:topic',
    params: z.object({ topic: createRequiredTextSchema(MAX_TOPIC_LENGTH) }),
  }),
  resetInterests: defineRoute({ method: 'DELETE', path: '/v1/me/interests' }),
  listMutedTerms: defineRoute({
    method: 'GET',
    path: '/v1/me/muted-terms',
    response: z.object({ items: z.array(z.string()) }),
  }),
  muteTerm: defineRoute({ method: 'PUT', path: '/v1/me/muted-terms/:term', params: mutedTermParamsSchema }),
  unmuteTerm: defineRoute({ method: 'DELETE', path: '/v1/me/muted-terms/:term', params: mutedTermParamsSchema }),
  listWatchHistory: defineRoute({
    method: 'GET',
    path: '/v1/me/watch-history',
    query: pageQuerySchema,
    response: videoPageSchema,
  }),
  clearWatchHistory: defineRoute({ method: 'DELETE', path: '/v1/me/watch-history' }),
  getScreenTime: defineRoute({ method: 'GET', path: '/v1/me/screen-time', response: screenTimeSchema }),
  updateScreenTime: defineRoute({ method: 'PUT', path: '/v1/me/screen-time', body: screenTimeSchema }),
};
