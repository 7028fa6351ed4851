import { shopRoutes } from '@short-video/contract/shop';
import { createListing, prepareListing } from '../../factories/shop';
import type { AccessRow } from '../access-row';

const requestOwnerListing =
  (body?: object) =>
  async ({ owner }) => ({ params: { id: (await createListing(owner, { featuredAt: new Date() })).id }, body });

export const rows: AccessRow[] = [
  { route: shopRoutes.listFeaturedListings, createRequest: requestOwnerListing(), unrelated: 200, blocked: 200 },
  {
    route: shopRoutes.listSellerListings,
    createRequest: ({ owner }) => ({ params: { id: owner.id } }),
    unrelated: 200,
    blocked: 404,
  },
  {
    route: shopRoutes.createListing,
    createRequest: async ({ owner }) => ({ body: await prepareListing(owner) }),
    unrelated: 422,
    blocked: 422,
  },
  { route: shopRoutes.getListing, createRequest: requestOwnerListing(), unrelated: 200, blocked: 404 },
  { route: shopRoutes.updateListing, createRequest: requestOwnerListing({ title: 'x' }), unrelated: 404, blocked: 404 },
  { route: shopRoutes.deleteListing, createRequest: requestOwnerListing(), unrelated: 404, blocked: 404 },
  { route: shopRoutes.listStaffListings, unrelated: 403, blocked: 403 },
  { route: shopRoutes.featureListing, createRequest: requestOwnerListing(), unrelated: 403, blocked: 403 },
  { route: shopRoutes.unfeatureListing, createRequest: requestOwnerListing(), unrelated: 403, blocked: 403 },
];
