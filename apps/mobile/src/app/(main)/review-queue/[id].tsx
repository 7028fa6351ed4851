export { ReviewCaseScreen as default } from '../../../features/moderation/ReviewCaseScreen';
