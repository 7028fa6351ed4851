export { ShareSheet as default } from '../../../features/sharing/ShareSheet';
