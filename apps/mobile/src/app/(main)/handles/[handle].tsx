export { HandleProfileScreen as default } from '../../../features/profile/UserProfileScreen';
