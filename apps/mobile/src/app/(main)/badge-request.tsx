export { BadgeRequestScreen as default } from '../../features/profile/BadgeRequestScreen';
