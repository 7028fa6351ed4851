export { ListingScreen as default } from '../../../../features/shop/ListingScreen';
