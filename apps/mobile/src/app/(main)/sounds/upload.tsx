export { UploadTrackScreen as default } from '../../../features/sounds/UploadTrackScreen';
