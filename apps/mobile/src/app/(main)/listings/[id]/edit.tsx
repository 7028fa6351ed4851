export { EditListingScreen as default } from '../../../../features/shop/ListingFormScreens';
