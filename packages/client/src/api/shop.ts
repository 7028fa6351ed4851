import type { PageQueryInput } from '@short-video/contract/pagination';
import { type ListingUpdate, type NewListing, shopRoutes } from '@short-video/contract/shop';
import type { SendRequest } from '../send-request';

export function createShopApi(sendRequest: SendRequest) {
  return {
    listFeaturedListings: (query: PageQueryInput = {}) => sendRequest(shopRoutes.listFeaturedListings, { query }),
    listSellerListings: (id: string, query: PageQueryInput = {}) =>
      sendRequest(shopRoutes.listSellerListings, { params: { id }, query }),
    createListing: (body: NewListing) => sendRequest(shopRoutes.createListing, { body }),
    getListing: (id: string) => sendRequest(shopRoutes.getListing, { params: { id } }),
    updateListing: (id: string, body: ListingUpdate) => sendRequest(shopRoutes.updateListing, { params: { id }, body }),
    deleteListing: (id: string) => sendRequest(shopRoutes.deleteListing, { params: { id } }),
    listStaffListings: (query: PageQueryInput & { filter?: 'all' | 'featured' } = {}) =>
      sendRequest(shopRoutes.listStaffListings, { query }),
    featureListing: (id: string) => sendRequest(shopRoutes.featureListing, { params: { id } }),
    unfeatureListing: (id: string) => sendRequest(shopRoutes.unfeatureListing, { params: { id } }),
  };
}
