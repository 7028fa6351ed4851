export { SubscribersScreen as default } from '../../../features/subscriptions/SubscribersScreen';
