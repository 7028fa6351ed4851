export { SubscriptionsScreen as default } from '../../../features/subscriptions/SubscriptionsScreen';
