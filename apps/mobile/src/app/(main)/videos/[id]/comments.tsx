export { VideoCommentsScreen as default } from '../../../../features/notifications/VideoCommentsScreen';
