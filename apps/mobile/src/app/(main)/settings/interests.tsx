export { InterestsScreen as default } from '../../../features/feed-controls/InterestsScreen';
