export { LoginLinkScreen as default } from '../../../features/auth/LoginLinkScreen';
