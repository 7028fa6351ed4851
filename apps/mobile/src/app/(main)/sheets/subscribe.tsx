export { SubscribeSheet as default } from '../../../features/subscriptions/SubscribeSheet';
