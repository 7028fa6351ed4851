import { z } from 'zod';
import { linkSchema } from './links';
import { createPageSchema } from './pagination';
import { defineRoute, idParamsSchema, idSchema, timestampSchema } from './route';
import { createRequiredTextSchema, createTextSchema } from './text';

export const MAX_NAME_LENGTH = 50;
export const MAX_BIO_LENGTH = 80;
export const MAX_LINK_COUNT = 3;

export const userErrorStatuses = { handle_taken: 409 } as const;

export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((handle) => handle.replace(/^@/, ''))
  .regex(/^[a-z0-9_.]{3,24}$/, 'Use 3 to 24 letters, numbers, underscores or dots');

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);

export const audienceSchema = z.enum(['everyone', 'followers', 'subscribers', 'only_me']);
export type Audience = z.infer<typeof audienceSchema>;

export const roleSchema = z.enum(['user', 'business', 'moderator', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const followStateSchema = z.enum(['none', 'requested', 'following']);
export type FollowState = z.infer<typeof followStateSchema>;

const privacySchema = z.object({
  postDefault: audienceSchema,
  followingVisibility: z.enum(['everyone', 'followers', 'only_me']),
  messagePermission: z.enum(['everyone', 'followers', 'nobody']),
  followerApproval: z.boolean(),
});
export type Privacy = z.infer<typeof privacySchema>;

/** A user inside another resource or a list. */
export const userSummarySchema = z.object({
  id: z.string(),
  handle: z.string(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  verified: z.boolean(),
  /** The caller's follow of this user. */
  followState: followStateSchema,
});
export type UserSummary = z.infer<typeof userSummarySchema>;

export const userPageSchema = createPageSchema(userSummarySchema);

export const profileSchema = userSummarySchema.extend({
  bio: z.string(),
  links: z.array(z.string()),
  isBusiness: z.boolean(),
  /** This user follows the caller. */
  isFollower: z.boolean(),
  isFollowingListVisible: z.boolean(),
  counts: z.object({ followers: z.number(), following: z.number(), likes: z.number() }),
});
export type Profile = z.infer<typeof profileSchema>;

/** Returned to its owner only. */
export const userSchema = profileSchema.extend({
  email: z.string(),
  emailVerified: z.boolean(),
  birthDate: z.string(),
  ageBand: z.enum(['teen', 'adult']),
  countryCode: z.string(),
  role: roleSchema,
  privacy: privacySchema,
  status: z.enum(['active', 'suspended', 'deleting']),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = z
  .object({
    handle: handleSchema,
    name: nameSchema,
    bio: createTextSchema(MAX_BIO_LENGTH),
    links: z.array(linkSchema).max(MAX_LINK_COUNT),
    /** Switches the role between `user` and `business`. */
    isBusiness: z.boolean(),
    /** null removes the photo. */
    photoUploadId: idSchema.nullable(),
    privacy: privacySchema.partial(),
  })
  .partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;

export const userRoutes = {
  getMe: defineRoute({ method: 'GET', path: '/v1/me', response: userSchema }),
  updateMe: defineRoute({ method: 'PATCH', path: '/v1/me', body: userUpdateSchema, response: userSchema }),
  getProfile: defineRoute({ method: 'GET', path: '/v1/users/:id', params: idParamsSchema, response: profileSchema }),
  getProfileByHandle: defineRoute({
    method: 'GET',
    path: '/v1/handles/:handle',
    params: z.object({ handle: handleSchema }),
    response: profileSchema,
  }),
  suggestMentions: defineRoute({
    method: 'GET',
    path: '/v1/mention-suggestions',
    query: z.object({ prefix: createTextSchema(MAX_NAME_LENGTH).toLowerCase() }),
    response: z.object({ items: z.array(userSummarySchema) }),
  }),
};
