import { ApiError } from '@short-video/contract/errors';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { insertIfAbsent } from '../../infra/database/insert-if-absent';
import { fetchPage } from '../../infra/database/pagination';
import type { Listings } from '../../infra/database/schema.generated';
import { isVisibleContent, type ViewerId } from '../access/access.predicates';
import { selectUserSummary, type UserSummaryRow } from '../access/access.selections';

export type StoredListing = Selectable<Listings>;
export type ListingRow = StoredListing & { seller: UserSummaryRow };

export interface ListingParams {
  viewerId: string;
  listingId: string;
}

export type ListingFilter = 'all' | 'featured' | { sellerId: string };

function createNotFoundError(listingId: string): ApiError {
  return new ApiError('not_found', `listingId=${listingId} not found`);
}

function selectVisibleListings(context: QueryContext, viewerId: ViewerId) {
  const authorIdColumn = 'listings.sellerId';
  return context.db
    .selectFrom('listings')
    .selectAll()
    .select(selectUserSummary(viewerId, authorIdColumn).as('seller'))
    .where(isVisibleContent(context, viewerId, { table: 'listings', authorIdColumn, targetType: 'listing' }));
}

export function requireVisibleListing(
  context: QueryContext,
  { viewerId, listingId }: { viewerId: ViewerId; listingId: string },
): Promise<ListingRow> {
  return selectVisibleListings(context, viewerId)
    .where('id', '=', listingId)
    .executeTakeFirstOrThrow(() => createNotFoundError(listingId));
}

export function fetchListings(
  context: QueryContext,
  { viewerId, filter, query }: { viewerId: string; filter: ListingFilter; query: PageQuery },
): Promise<Page<ListingRow>> {
  let listings = selectVisibleListings(context, viewerId);
  if (filter === 'featured') listings = listings.where('featuredAt', 'is not', null);
  else if (filter !== 'all') listings = listings.where('sellerId', '=', filter.sellerId);

  const sortColumn = filter === 'featured' ? 'featuredAt' : 'createdAt';
  return fetchPage(listings, query, { sortColumn, sortType: 'time', idColumn: 'id' });
}

/** Applies no access check. Inside a transaction, it locks the row. */
export function findStoredListing({ db }: QueryContext, listingId: string): Promise<StoredListing | undefined> {
  return db.selectFrom('listings').selectAll().where('id', '=', listingId).forNoKeyUpdate().executeTakeFirst();
}

export async function requireOwnListing(
  context: QueryContext,
  { viewerId, listingId }: ListingParams,
): Promise<StoredListing> {
  const listing = await findStoredListing(context, listingId);
  if (listing?.sellerId !== viewerId || listing.removedAt) throw createNotFoundError(listingId);
  return listing;
}

/** Returns false when the id exists. */
export function insertListing({ db }: QueryContext, listing: Insertable<Listings>): Promise<boolean> {
  return insertIfAbsent(db.insertInto('listings').values(listing));
}

/** Skips the properties of `changes` that are undefined. */
export async function updateStoredListing(
  { db }: QueryContext,
  id: string,
  changes: Updateable<Listings>,
): Promise<void> {
  await db.updateTable('listings').set(changes).where('id', '=', id).execute();
}

export async function deleteStoredListing({ db }: QueryContext, id: string): Promise<void> {
  await db.deleteFrom('listings').where('id', '=', id).execute();
}
