import { z } from 'zod';
import { hashtagNameSchema, parseHashtags } from './hashtags';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, idParamsSchema, idSchema, timestampSchema } from './route';
import { soundPageSchema } from './sounds';
import { createRequiredTextSchema, createTextSchema } from './text';
import { userSummarySchema } from './users';
import { geoSchema, hashtagSchema, videoPageSchema, videoSchema } from './videos';

export const MAX_SEARCH_TEXT_LENGTH = 100;
export const MAX_CONCEPT_TITLE_LENGTH = 60;
export const MAX_CONCEPT_PROMPT_LENGTH = 200;
export const NEARBY_RADIUS_KM = 50;

const searchQuerySchema = pageQuerySchema.extend({ q: createTextSchema(MAX_SEARCH_TEXT_LENGTH) });
export type SearchQuery = z.output<typeof searchQuerySchema>;

const creatorSchema = userSummarySchema.extend({ followerCount: z.number() });
export type Creator = z.infer<typeof creatorSchema>;

const hashtagDetailsSchema = hashtagSchema.extend({
  /** Of the highest-ranked public video that the caller may see. */
  coverUrl: z.string().nullable(),
});
export type HashtagDetails = z.infer<typeof hashtagDetailsSchema>;

const nearbyQuerySchema = pageQuerySchema.extend({
  lat: z.coerce.number<number>().pipe(geoSchema.shape.lat),
  lng: z.coerce.number<number>().pipe(geoSchema.shape.lng),
});
export type NearbyQuery = z.output<typeof nearbyQuerySchema>;

const nearbyVideoSchema = videoSchema.extend({ distanceRange: z.object({ minKm: z.number(), maxKm: z.number() }) });
export type NearbyVideo = z.infer<typeof nearbyVideoSchema>;

const conceptSchema = z.object({
  id: z.string(),
  title: z.string(),
  prompt: z.string(),
  hashtag: z.string(),
  /** null too when the Sound has been withdrawn. */
  sound: z.object({ id: z.string(), title: z.string() }).nullable(),
  createdAt: timestampSchema,
});
export type Concept = z.infer<typeof conceptSchema>;

export const conceptFieldsSchema = z.object({
  title: createRequiredTextSchema(MAX_CONCEPT_TITLE_LENGTH),
  prompt: createRequiredTextSchema(MAX_CONCEPT_PROMPT_LENGTH),
  hashtag: hashtagNameSchema.refine(
    (name) => parseHashtags(`#${name}`)[0] === name,
    'Use letters, numbers and underscores only',
  ),
  soundId: idSchema.nullish(),
});
export type ConceptFields = z.infer<typeof conceptFieldsSchema>;

const newConceptSchema = conceptFieldsSchema.extend({ id: idSchema });
export type NewConcept = z.infer<typeof newConceptSchema>;

const creatorPageSchema = createPageSchema(creatorSchema);
const hashtagPageSchema = createPageSchema(hashtagDetailsSchema);

export const discoveryRoutes = {
  searchUsers: defineRoute({
    method: 'GET',
    path: '/v1/search/users',
    query: searchQuerySchema,
    response: creatorPageSchema,
  }),
  searchHashtags: defineRoute({
    method: 'GET',
    path: '/v1/search/hashtags',
    query: searchQuerySchema,
    response: hashtagPageSchema,
  }),
  searchSounds: defineRoute({
    method: 'GET',
    path: '/v1/search/sounds',
    query: searchQuerySchema,
    response: soundPageSchema,
  }),
  searchVideos: defineRoute({
    method: 'GET',
    path: '/v1/search/videos',
    query: searchQuerySchema,
    response: videoPageSchema,
  }),
  listTrendingHashtags: defineRoute({
    method: 'GET',
    path: '/v1/trending-hashtags',
    query: pageQuerySchema,
    response: hashtagPageSchema,
  }),
  listTrendingSounds: defineRoute({
    method: 'GET',
    path: '/v1/trending-sounds',
    query: pageQuerySchema,
    response: soundPageSchema,
  }),
  listPopularCreators: defineRoute({
    method: 'GET',
    path: '/v1/popular-creators',
    query: pageQuerySchema,
    response: creatorPageSchema,
  }),
  getHashtag: defineRoute({
    method: 'GET',
    path: '/v1/hashtags/:name',
    params: z.object({ name: hashtagNameSchema }),
    response: hashtagDetailsSchema,
  }),
  listNearbyVideos: defineRoute({
    method: 'GET',
    path: '/v1/nearby-videos',
    query: nearbyQuerySchema,
    response: createPageSchema(nearbyVideoSchema),
  }),
  listConcepts: defineRoute({
    method: 'GET',
    path: '/v1/concepts',
    query: pageQuerySchema,
    response: createPageSchema(conceptSchema),
  }),
  createConcept: defineRoute({
    method: 'POST',
    path: '/v1/staff/concepts',
    access: 'moderator',
    body: newConceptSchema,
    response: conceptSchema,
  }),
  replaceConcept: defineRoute({
    method: 'PUT',
    path: '/v1/staff/concepts/:id',
    access: 'moderator',
    params: idParamsSchema,
    body: conceptFieldsSchema,
    response: conceptSchema,
  }),
  deleteConcept: defineRoute({
    method: 'DELETE',
    path: '/v1/staff/concepts/:id',
    access: 'moderator',
    params: idParamsSchema,
  }),
};
