export { DraftsScreen as default } from '../../features/post/DraftsScreen';
