export { NewListingScreen as default } from '../../../features/shop/ListingFormScreens';
