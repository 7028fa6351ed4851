import type { Listing } from '@short-video/contract/shop';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import { type PagedQuery, usePagedQuery } from '../../queries/use-paged-query';

export const listingQueryKeys = {
  lists: ['listings'],
  getDetail: (listingId: string) => ['listing', listingId],
};

/** A seller's listings, or without `sellerId` the featured ones. */
export function useListingsQuery(sellerId: string | undefined): PagedQuery<Listing> {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: [...listingQueryKeys.lists, sellerId ?? 'featured'],
    fetchPage: (query) => (sellerId ? api.listSellerListings(sellerId, query) : api.listFeaturedListings(query)),
  });
}

export function useListingQuery(listingId: string): UseQueryResult<Listing> {
  const { api } = useDependencies();
  return useQuery({ queryKey: listingQueryKeys.getDetail(listingId), queryFn: () => api.getListing(listingId) });
}
