export { NoticesScreen as default } from '../../features/moderation/NoticesScreen';
