import { shopRoutes } from '@short-video/contract/shop';
import { handleRoute } from '../../infra/http/route-handler';
import { requireVisibleUser } from '../access/access.repository';
import { createMediaRoute } from '../media/media.routes';
import { requireVisibleListing } from './shop.repository';
import {
  createListing,
  deleteListing,
  getListing,
  listListings,
  setListingFeatured,
  updateListing,
} from './shop.service';

export const shopHandlers = [
  handleRoute(shopRoutes.listFeaturedListings, (context, { viewerId, query }) =>
    listListings(context, { viewerId, query, filter: 'featured' }),
  ),
  handleRoute(shopRoutes.listSellerListings, async (context, { viewerId, params, query }) => {
    await requireVisibleUser(context, { viewerId, userId: params.id });
    return listListings(context, { viewerId, query, filter: { sellerId: params.id } });
  }),
  handleRoute(shopRoutes.createListing, createListing),
  handleRoute(shopRoutes.getListing, (context, { viewerId, params }) =>
    getListing(context, { viewerId, listingId: params.id }),
  ),
  handleRoute(shopRoutes.updateListing, (context, { viewerId, params, body }) =>
    updateListing(context, { viewerId, listingId: params.id, body }),
  ),
  handleRoute(shopRoutes.deleteListing, (context, { viewerId, params }) =>
    deleteListing(context, { viewerId, listingId: params.id }),
  ),
  handleRoute(shopRoutes.listStaffListings, (context, { viewerId, query }) =>
    listListings(context, { viewerId, query, filter: query.filter }),
  ),
  handleRoute(shopRoutes.featureListing, (context, { viewerId, params }) =>
    setListingFeatured(context, { viewerId, listingId: params.id, isFeatured: true }),
  ),
  handleRoute(shopRoutes.unfeatureListing, (context, { viewerId, params }) =>
    setListingFeatured(context, { viewerId, listingId: params.id, isFeatured: false }),
  ),
];

export const registerListingMediaRoute = createMediaRoute('listings', (context, { viewerId, resourceId }) =>
  requireVisibleListing(context, { viewerId, listingId: resourceId }),
);
