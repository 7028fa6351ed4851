import { z } from 'zod';
import { linkSchema } from './links';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, idParamsSchema, idSchema, timestampSchema } from './route';
import { createRequiredTextSchema } from './text';
import { userSummarySchema } from './users';

export const MAX_LISTING_TITLE_LENGTH = 80;
const MAX_PRICE_TEXT_LENGTH = 24;
const MAX_LISTING_CHANGES_PER_MINUTE = 30;

const listingSchema = z.object({
  id: z.string(),
  sellerId: z.string(),
  seller: userSummarySchema,
  title: z.string(),
  priceText: z.string(),
  imageUrl: z.string(),
  externalUrl: z.string(),
  /** The host of `externalUrl` in ASCII, so that look-alike letters cannot imitate another site. */
  domain: z.string(),
  status: z.enum(['active', 'removed']),
  isFeatured: z.boolean(),
  createdAt: timestampSchema,
});
export type Listing = z.infer<typeof listingSchema>;

export const newListingSchema = z.object({
  id: idSchema,
  title: createRequiredTextSchema(MAX_LISTING_TITLE_LENGTH),
  priceText: createRequiredTextSchema(MAX_PRICE_TEXT_LENGTH),
  imageUploadId: idSchema,
  externalUrl: linkSchema,
});
export type NewListing = z.infer<typeof newListingSchema>;

const listingUpdateSchema = newListingSchema.omit({ id: true }).partial();
export type ListingUpdate = z.infer<typeof listingUpdateSchema>;

const listingPage = { query: pageQuerySchema, response: createPageSchema(listingSchema) };
const listingPath = { path: '/v1/listings/:id', params: idParamsSchema };
const featurePath = { path: '/v1/staff/listings/:id/feature', params: idParamsSchema };

export const shopRoutes = {
  listFeaturedListings: defineRoute({ method: 'GET', path: '/v1/listings', ...listingPage }),
  listSellerListings: defineRoute({
    method: 'GET',
    path: '/v1/users/:id/listings',
    params: idParamsSchema,
    ...listingPage,
  }),
  createListing: defineRoute({
    method: 'POST',
    path: '/v1/listings',
    body: newListingSchema,
    response: listingSchema,
    maxRequestsPerMinute: MAX_LISTING_CHANGES_PER_MINUTE,
  }),
  getListing: defineRoute({ method: 'GET', ...listingPath, response: listingSchema }),
  updateListing: defineRoute({
    method: 'PATCH',
    ...listingPath,
    body: listingUpdateSchema,
    response: listingSchema,
    maxRequestsPerMinute: MAX_LISTING_CHANGES_PER_MINUTE,
  }),
  deleteListing: defineRoute({ method: 'DELETE', ...listingPath }),
  listStaffListings: defineRoute({
    method: 'GET',
    path: '/v1/staff/listings',
    access: 'moderator',
    query: pageQuerySchema.extend({ filter: z.enum(['all', 'featured']).default('all') }),
    response: listingPage.response,
  }),
  featureListing: defineRoute({ method: 'PUT', ...featurePath, access: 'moderator' }),
  unfeatureListing: defineRoute({ method: 'DELETE', ...featurePath, access: 'moderator' }),
};
