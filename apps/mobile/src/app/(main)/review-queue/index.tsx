export { ReviewQueueScreen as default } from '../../../features/moderation/ReviewQueueScreen';
