export { GiftSheet as default } from '../../../features/gifts/GiftSheet';
