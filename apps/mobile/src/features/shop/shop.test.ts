import { randomUUID } from 'node:crypto';
import { shopRoutes } from '@short-video/contract/shop';
import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { enterText, pressAlertButton, pressControl } from '../../../test/app-driver';
import { buildUser } from '../../../test/builders';
import { mockList, mockRoute, openScreen } from '../../../test/mock-server';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));

const seller = buildUser();
const PRINT = {
  id: randomUUID(),
  sellerId: seller.id,
  seller,
  title: 'Print',
  priceText: '$24',
  imageUrl: 'http://127.0.0.1:3999/print.jpg',
  externalUrl: 'https://example.com/print',
  domain: 'example.com',
  status: 'active',
  isFeatured: false,
  createdAt: '',
};

/** The mocked server applies each change to `listings`. */
function openMyListings(listings: object[]) {
  const saveListing = ({ body }) => (listings[0] = { ...PRINT, ...body });
  mockList(shopRoutes.listSellerListings, listings);
  mockRoute(shopRoutes.getListing, () => listings[0]);
  mockRoute(shopRoutes.createListing, saveListing);
  mockRoute(shopRoutes.updateListing, saveListing);
  mockRoute(shopRoutes.deleteListing, () => listings.pop());
  return openScreen(`/shop?sellerId=${seller.id}`, seller);
}

it("opens a featured listing's link from a button that names its domain", async () => {
  mockList(shopRoutes.listFeaturedListings, [PRINT]);
  mockRoute(shopRoutes.getListing, () => PRINT);
  await openScreen('/shop');

  await pressControl('Print, $24');
  await pressControl('View on example.com');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/print');
});

describe('a seller', () => {
  it('creates a listing', async () => {
    const phone = await openMyListings([]);
    jest.spyOn(phone.api, 'uploadFile').mockResolvedValue();
    phone.mediaLibrary.setNextPick(new Uint8Array(10), { type: 'image' });

    await pressControl('New listing');
    await pressControl('Add photo');
    await enterText('Title', 'Mug');
    await enterText('Price', '9 €');
    await enterText('Link', 'example.com/mug');
    await pressControl('Publish listing');

    expect(await screen.findByRole('button', { name: 'Mug, 9 €' })).toBeOnTheScreen();
  });

  it('gets an error beside each missing field', async () => {
    await openScreen('/listings/new');

    await pressControl('Publish listing');

    expect(await screen.findAllByRole('alert')).toHaveLength(4);
    expect(screen.getByText('Add a photo')).toBeOnTheScreen();
  });

  it('edits the price', async () => {
    await openMyListings([PRINT]);
    await pressControl('Print, $24');

    await pressControl('Edit listing');
    await enterText('Price', '$19');
    await pressControl('Save changes');

    expect(await screen.findByText('$19')).toBeOnTheScreen();
  });

  it('removes a listing', async () => {
    await openMyListings([PRINT]);
    await pressControl('Print, $24');

    await pressControl('Remove listing');
    await pressAlertButton('Remove');

    expect(await screen.findByText('Show what you sell')).toBeOnTheScreen();
  });
});
