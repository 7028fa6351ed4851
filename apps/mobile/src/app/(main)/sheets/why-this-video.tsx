export { WhyThisVideoSheet as default } from '../../../features/feed-controls/WhyThisVideoSheet';
