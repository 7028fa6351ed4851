export { HashtagScreen as default } from '../../../features/discover/HashtagScreen';
