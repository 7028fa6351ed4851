import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import { type SignedInUser, uploadBytes } from '../../dev/signed-in-user';
import type { Listings } from '../../src/infra/database/schema.generated';
import { insertListing } from '../../src/modules/shop/shop.repository';
import { getListing } from '../../src/modules/shop/shop.service';
import { server } from '../current-server';
import { createImage } from './clips';
import { writeMediaFile } from './videos';

const TEXT_FIELDS = { title: 'Mountain print', priceText: '$24', externalUrl: 'https://example.com/print' };

/** Inserts a listing without the upload and resize steps. */
export async function createListing(seller: { id: string }, columns: Partial<Insertable<Listings>> = {}) {
  const id = randomUUID();
  const location = { collection: 'listings', ownerId: seller.id, resourceId: id } as const;
  await insertListing(server.context, {
    ...TEXT_FIELDS,
    id,
    sellerId: seller.id,
    requestHash: '',
    imageKey: await writeMediaFile(location, 'jpg', await createImage()),
    createdAt: server.clock.now(),
    ...columns,
  });
  return getListing(server.context, { viewerId: seller.id, listingId: id });
}

/** Uploads an image, and returns the body of a request that creates a listing. */
export async function prepareListing(seller: SignedInUser) {
  return {
    ...TEXT_FIELDS,
    id: randomUUID(),
    imageUploadId: await uploadBytes(seller.api, 'image', await createImage()),
  };
}
