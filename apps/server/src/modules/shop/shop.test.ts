import { describe, expect, it } from 'vitest';
import { waitForJobs } from '../../../test/factories/server-state';
import { createListing, prepareListing } from '../../../test/factories/shop';
import { createTeen, createUser } from '../../../test/factories/users';
import { server, setUpTestServer } from '../../../test/test-server';

setUpTestServer();

async function postListing(fields = {}) {
  const seller = await createUser();
  return seller.api.createListing({ ...(await prepareListing(seller)), ...fields });
}

async function listImageKeys(seller) {
  await waitForJobs();
  return server.context.storage.listKeys(`listings/${seller.id}`);
}

describe('creating a listing', () => {
  it('serves its image as a JPEG', async () => {
    const { imageUrl } = await postListing();

    expect((await fetch(imageUrl, { method: 'HEAD' })).headers.get('Content-Type')).toBe('image/jpeg');
  });

  it.each([
    { externalUrl: ' Shop.Example.com/print ', domain: 'shop.example.com' },
    { externalUrl: 'https://\u0435xample.com', domain: 'xn--xample-2of.com' },
  ])('reports domain=$domain for externalUrl=$externalUrl', async ({ externalUrl, domain }) => {
    expect((await postListing({ externalUrl })).domain).toBe(domain);
  });

  it.each([{ externalUrl: 'javascript:alert(1)' }, { title: 'a'.repeat(81) }, { title: '  ' }])(
    'refuses %o',
    async (fields) => {
      await expect(postListing(fields)).rejects.toMatchObject({ code: 'validation_failed' });
    },
  );

  it('refuses a teen', async () => {
    const teen = await createTeen();

    await expect(teen.api.createListing(await prepareListing(teen))).rejects.toMatchObject({ code: 'age_restricted' });
  });

  it('stores one listing and one image for repeated requests', async () => {
    const seller = await createUser();
    const body = await prepareListing(seller);

    await Promise.all([seller.api.createListing(body), seller.api.createListing(body)]);

    expect((await seller.api.listSellerListings(seller.id)).items).toHaveLength(1);
    expect(await listImageKeys(seller)).toHaveLength(1);
  });
});

describe('the Shop', () => {
  it('lists only the listings that staff feature', async () => {
    const [seller, moderator] = await Promise.all([createUser(), createUser({ role: 'moderator' })]);
    const [listing] = await Promise.all([createListing(seller), createListing(seller)]);

    await moderator.api.featureListing(listing.id);

    const { items } = await seller.api.listFeaturedListings();
    expect(items.filter(({ sellerId }) => sellerId === seller.id)).toMatchObject([{ id: listing.id }]);
  });

  it.each([
    { update: { priceText: '$19', title: 'Mountain print' }, isFeatured: true },
    { update: { title: 'Another product' }, isFeatured: false },
    { update: { externalUrl: 'https://example.org' }, isFeatured: false },
  ])('has isFeatured=$isFeatured after the update $update', async ({ update, isFeatured }) => {
    const seller = await createUser();
    const listing = await createListing(seller, { featuredAt: server.clock.now() });

    expect(await seller.api.updateListing(listing.id, update)).toMatchObject({ ...update, isFeatured });
  });
});

describe('image files', () => {
  it('keeps only the new image after a replacement', async () => {
    const seller = await createUser();
    const [listing, { imageUploadId }] = await Promise.all([createListing(seller), prepareListing(seller)]);

    const { imageUrl } = await seller.api.updateListing(listing.id, { imageUploadId });

    expect(await listImageKeys(seller)).toEqual([imageUrl.split('/media/')[1]]);
  });

  it('deletes the image with its listing', async () => {
    const seller = await createUser();
    const listing = await createListing(seller);

    await seller.api.deleteListing(listing.id);

    expect(await listImageKeys(seller)).toEqual([]);
  });
});
