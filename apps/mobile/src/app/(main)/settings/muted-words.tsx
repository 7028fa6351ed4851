export { MutedTermsScreen as default } from '../../../features/feed-controls/MutedTermsScreen';
