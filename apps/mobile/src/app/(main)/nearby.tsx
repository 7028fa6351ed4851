export { NearbyScreen as default } from '../../features/discover/Nearby';
