export { SearchScreen as default } from '../../features/discover/SearchScreen';
